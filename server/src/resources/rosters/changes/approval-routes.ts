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
            '403 for a wrong password, 409 for a superseded change, 410 for a closed attempt, 423 during a lockout, ' +
            'and 503 when the server is busy. Only a wrong password costs a try. A caller who hangs up is dropped.',
          params: IdParams,
          body: ApprovalRequest,
          response: { 200: ScheduleChange },
        },
      },
      ({ session: { accountId }, params, body: { password, attemptId }, socket }) =>
        approver.approve({ accountId, changeId: params.id, attemptId }, { password, hasGone: () => socket.destroyed }),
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
