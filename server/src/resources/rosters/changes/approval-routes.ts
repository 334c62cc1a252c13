import {
  ApprovalRequest,
  CloseAttemptRequest,
  ClosedAttempt,
  IdParams,
  ScheduleChange,
} from '@crewsched/core/contract';
import type { Resource } from '../../../platform/resource';
import { createApprover } from './approval';

export const approvals: Resource = {
  crew(api, services) {
    const approver = createApprover(services);

    api.post(
      '/changes/:id/approve',
      {
        schema: {
          summary: 'Approve a change with the crew-system password',
          description:
            '403 for a wrong password, 409 for a superseded change, 410 for a closed attempt, and 423 during a lockout.',
          params: IdParams,
          body: ApprovalRequest,
          response: { 200: ScheduleChange },
        },
      },
      ({ session: { accountId }, params, body: { password, attemptId } }) =>
        approver.approve({ accountId, changeId: params.id, attemptId }, password),
    );

    api.post(
      '/changes/:id/close-attempt',
      {
        schema: {
          summary: 'Learn how an attempt at approval ended, and void it if it has not arrived',
          params: IdParams,
          body: CloseAttemptRequest,
          response: { 200: ClosedAttempt },
        },
      },
      ({ session: { accountId }, params, body: { attemptId } }) =>
        approver.close({ accountId, changeId: params.id, attemptId }),
    );
  },
};
