import { z } from 'zod';
import { ScheduleChange } from './changes';
import { Id, Password } from './primitives';

const AttemptId = Id.describe('Made up by the caller, and new for each password that is sent');

export const ApprovalRequest = z.object({ password: Password, attemptId: AttemptId.optional() });

export const CloseAttemptRequest = z.object({ attemptId: AttemptId });

/** The last word on an attempt: whatever of it is still on its way will be refused. */
export const ClosedAttempt = z.object({
  change: ScheduleChange,
  wrongPassword: z.boolean().describe('The attempt arrived, and cost a try'),
  triesLeft: z.int(),
  retryAfterSec: z.int().optional().describe('During a lockout'),
});
export type ClosedAttempt = z.infer<typeof ClosedAttempt>;
