// The API's own rules have the last word, so that it never refuses one person after others were sent.
import { DayInput } from '@crewsched/core/contract';
import { hash } from 'node:crypto';
import { ApiError, dayKey } from '../../../platform/errors';
import type { FindPlace } from '../../../platform/places/directory';
import { readRoster } from '../../../resources/rosters/intake';
import { byJstDate, type DatedDuty } from './dated-duty';
import type { Problems } from './problems';

const MAX_DAYS_REMEMBERED = 60_000;
const FIELD_REFUSAL = /^days\[(.+?)\](?:\.jobs\[(\d+)\])?\.(\w+): (.*)$/s;

/** The file's columns for times are the API's fields without their "Utc". */
const inFileWords = (text: string) => text.replace(/(?<=[a-z])Utc\b/g, '');

function describe({ message }: ApiError, date: string, duties: DatedDuty[]) {
  const dutyAt = (key?: string) => duties.find((_, index) => dayKey(date, index) === key);
  const [, key, jobIndex, field = '', problem = message] = FIELD_REFUSAL.exec(message) ?? [];
  const duty = dutyAt(key) ?? duties[0];
  const subject = { jobs: 'this duty', date: `${date} in Japan` }[field] ?? field;
  const cause = problem.replace(/days\[(.+?)\]/g, (_, other: string) => `the duty on line ${dutyAt(other)?.line}`);
  return { line: duty?.jobLines[Number(jobIndex)] ?? duty?.line ?? 0, cause: inFileWords(`${subject} ${cause}`) };
}

function faultOn(date: string, duties: DatedDuty[], findPlace: FindPlace) {
  for (const { day, line } of duties) {
    const [issue] = DayInput.safeParse(day).error?.issues ?? [];
    if (!issue) continue;
    const problem = issue.code === 'too_big' ? `is over ${issue.maximum} characters long in all` : issue.message;
    return { line, cause: inFileWords(`${String(issue.path.at(-1))} ${problem}`) };
  }
  try {
    readRoster({ from: date, to: date, days: duties.map(({ day }) => day), issuedBy: '' }, '', findPlace);
    return undefined;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return describe(error, date, duties);
  }
}

/** Checks one person's duties at a time. A flight's whole crew have the same day, which need pass only once. */
export function apiChecker(findPlace: FindPlace, problems: Problems) {
  const passed = new Set<string>();
  return (duties: DatedDuty[]) => {
    for (const [date, ofDate] of byJstDate(duties)) {
      const digest = hash('sha1', JSON.stringify(ofDate.map(({ day }) => day)), 'base64');
      if (passed.has(digest)) continue;
      const fault = faultOn(date, ofDate, findPlace);
      if (fault) problems.add(fault.line, fault.cause);
      else if (passed.size < MAX_DAYS_REMEMBERED) passed.add(digest);
    }
  };
}
