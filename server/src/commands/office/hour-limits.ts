import { groupBy, hoursAndMinutes, limitsOfRole, sum, type CrewRecord, type HourLimit } from '@crewsched/core';
import type { Client } from './client';
import { counted, countedPeople, print, remark } from './output';
import { HOUR_LIMIT_TABLE, readHourLimitList } from './readers/hour-limit-list';
import { readTableFile } from './table-file';

const describeLimit = ({ role, measure, days, months, maxMin }: HourLimit) =>
  `${role ?? 'Any role'}: ${maxMin ? hoursAndMinutes(maxMin) : 'no maximum'} of ${measure.toLowerCase()} time in ${days ? counted(days, 'day') : counted(Number(months), 'month')}`;

export async function loadHourLimits(office: Client, file: string, { sheet }: { sheet?: string }) {
  const limits = readHourLimitList(await readTableFile(file, HOUR_LIMIT_TABLE, sheet));
  await office.put('/hour-limits', limits);

  // The counts show a role that is spelt one way here and another in the crew list.
  const crew = (await office.get<CrewRecord[]>('/crew')).filter(({ active }) => active);
  const roles = [...groupBy(crew, ({ role }) => role)].map(([role, { length }]) => ({
    size: length,
    own: limitsOfRole(limits, role),
  }));
  const countWhere = (matches: (own: HourLimit[]) => boolean) =>
    sum(roles.map(({ size, own }) => (matches(own) ? size : 0)));
  for (const limit of limits)
    print(`${describeLimit(limit)}, for ${countedPeople(countWhere((own) => own.includes(limit)))}`);
  print(`Loaded ${counted(limits.length, 'hour limit')}, in place of any before.`);
  const without = countWhere((own) => own.length === 0);
  if (without > 0) remark(`No limit holds for ${countedPeople(without)}. Check the roles in the crew list.`);
}
