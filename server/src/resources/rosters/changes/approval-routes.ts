import { ApprovalRequest, IdParams, ScheduleChange } from '@crewsched/core/contract';
import type { Resource } from '../../../platform/resource';
import { createApprover } from './approval';

export const approvals: Resource = {
  crew(api, services) {
    const approve = createApprover(services);

    api.post(
      '/changes/:id/approve',
      {
        schema: {
          summary: 'Approve a change with the crew-system password',
          description: '403 for a wrong password, 409 for a superseded change, and 423 during a lockout.',
          params: IdParams,
          body: ApprovalRequest,
          response: { 200: ScheduleChange },
        },
      },
      ({ session, params, body }) => approve(session.accountId, params.id, body.password),
    );
  },
};
