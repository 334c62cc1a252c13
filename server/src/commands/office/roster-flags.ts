import { RosterInput } from '@crewsched/core/contract';
import { Refusal } from './readers/problems';

/** Checks the flags that stand for a roster's fields by the API's own rules, before anything is sent. */
export function checkRosterFlags(flags: Partial<RosterInput>): void {
  for (const name of ['from', 'to', 'issuedBy', 'desk', 'reason', 'respondBy'] as const) {
    const [issue] = RosterInput.shape[name].optional().safeParse(flags[name]).error?.issues ?? [];
    if (issue) throw new Refusal(`--${name.replace('By', '-by')}: ${issue.message}`);
  }
  if (flags.from && flags.to && flags.to < flags.from) throw new Refusal('--to is before --from');
}
