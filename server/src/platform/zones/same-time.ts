import moment from 'moment-timezone';

const FROM = Date.parse('2024-01-01');
const UNTIL = Date.parse('2036-01-01');

/** Whether two zones have the same offsets throughout the years that rosters cover. An unknown zone matches none. */
export function keepSameTime(firstName: string, secondName: string): boolean {
  const first = moment.tz.zone(firstName);
  const second = moment.tz.zone(secondName);
  if (!first || !second) return false;
  if (first === second) return true;
  const transitions = [...first.untils, ...second.untils].filter((instant) => instant > FROM && instant < UNTIL);
  return [FROM, ...transitions].every((instant) => first.utcOffset(instant) === second.utcOffset(instant));
}
