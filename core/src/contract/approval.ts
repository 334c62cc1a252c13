import { z } from 'zod';
import { Password } from './primitives';

export const ApprovalRequest = z.object({ password: Password });
