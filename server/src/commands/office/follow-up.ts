import type { ScheduleChange } from '@crewsched/core';
import { ServerRefusal, type Client } from './client';
import { forEachWithProgress, inJst } from './output';
import { Refusal } from './readers/problems';
import { checkRosterFlags } from './roster-flags';

/** A change that is refused, perhaps because it was approved a moment ago, does not hold up the others. */
async function actOnEach(label: string, ids: string[], act: (path: string) => Promise<string>) {
  const refusals: string[] = [];
  await forEachWithProgress(label, [...new Set(ids)], async (id) => {
    try {
      return [await act(`/changes/${encodeURIComponent(id)}`)];
    } catch (error) {
      if (!(error instanceof ServerRefusal)) throw error;
      refusals.push(`${id}: ${error.message}`);
      return [];
    }
  });
  if (refusals.length > 0) throw new Refusal(refusals.sort().join('\n'));
}

export function remind(office: Client, ids: string[], { respondBy }: { respondBy?: string }) {
  checkRosterFlags({ respondBy });
  return actOnEach('Reminded', ids, async (path) => {
    const change = await office.post<ScheduleChange>(`${path}/remind`, { respondBy });
    const deadline = change.respondBy ? `, due ${inJst(change.respondBy)} JST` : '';
    return `Reminded ${change.userId} of ${change.id}${deadline}.`;
  });
}

export const record = (office: Client, ids: string[]) =>
  actOnEach('Recorded', ids, async (path) => {
    const { id, userId } = await office.post<ScheduleChange>(`${path}/record`);
    return `Recorded ${id} as flown by ${userId}.`;
  });
