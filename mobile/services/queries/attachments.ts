import type { Attachment } from '@crewsched/core';
import { queryOptions } from '@tanstack/react-query';
import { localCopyOf } from '../files/transfers';
import { NOT_KEPT } from '../session/cache';
import type { Session } from '../session/session';

/** The file itself is what is kept. Its address lasts no longer than the launch. */
export const attachmentQuery = ({ api }: Session, attachment: Attachment) =>
  queryOptions({ queryKey: ['attachments', attachment.id], queryFn: () => localCopyOf(api, attachment), ...NOT_KEPT });
