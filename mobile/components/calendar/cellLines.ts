// The few words that a calendar cell has room for.
import {
  asDuty,
  beginningOn,
  dutyGroup,
  inSameCity,
  readClock,
  travels,
  type Duty,
  type Moment,
  type RosterContext,
  type ZoneMode,
} from '@crewsched/core';
import type { TFunction } from 'i18next';
import { carriedStep } from '@/lib/dateText';
import { markedTime } from '@/lib/format';
import type { DateView } from '@/lib/rosterViews';
import { groupTones, type ToneName } from '@/theme';

interface CellLine {
  text: string;
  isTime?: boolean;
}

type Part = CellLine | string | false | null | undefined;

/** Where the date's work leaves the person, or else the first place away from home that it goes to. */
function destinationOf(duties: Duty[], date: string, context: RosterContext): string | undefined {
  const legs = duties.flatMap(({ day }) => day.jobs.filter(travels));
  return [...legs.slice(-1), ...legs]
    .map(({ arrAirport }) => arrAirport)
    .find((airport) => !inSameCity(airport, context.baseOn(date), context));
}

function partsOf(t: TFunction, view: DateView, duties: Duty[], mode: ZoneMode): Part[] {
  const { date, days, facts, context, coverage } = view;
  const time = (moment: Moment) => ({ text: markedTime(moment, mode, date), isTime: true });
  const home = facts?.homecoming ? [t('cell.home'), time(facts.homecoming)] : [];
  const other = beginningOn(facts, mode);
  const begins = other && [
    other.ready.job ? other.day.dutyCode : t(other.ready.kind === 'pickup' ? 'cell.pickup' : 'cell.report'),
    time(other.ready),
  ];
  const [first] = duties;
  if (!first) {
    const carried = !facts?.homecoming && !facts?.stay && carriedStep(facts, date);
    const ends = carried ? [`→${carried.job && travels(carried.job) ? carried.airport : ''}`, time(carried)] : home;
    const parts = [ends, begins ?? [facts?.stay?.airport]];
    // East of Japan, the duty that ends here can be the one that begins here.
    if (other && other.day.date < date) parts.reverse();
    return [days[0]?.dutyCode, ...parts.flat(), coverage === 'notDownloaded' && '?'];
  }
  const endsAtHome = facts?.homecoming?.epochMs === duties.at(-1)?.end.epochMs;
  const isGivenElsewhere = readClock(first.ready, mode === 'LCL' ? mode : 'JST').date !== date;
  return [
    first.day.dutyCode,
    !(endsAtHome && isGivenElsewhere) && time(first.ready),
    ...(endsAtHome
      ? home
      : [destinationOf(duties, date, context) ?? (facts?.trip && `→${duties.at(-1)?.end.airport}`)]),
    duties.length > 1 && `×${duties.length}`,
    ...(begins ?? []),
  ];
}

export function describeCell(t: TFunction, view: DateView, mode: ZoneMode): { lines: CellLine[]; tone: ToneName } {
  const { days, facts, context } = view;
  const duties = days.flatMap((day) => asDuty(day, context) ?? []);
  const lines = partsOf(t, view, duties, mode).flatMap((part) =>
    typeof part === 'string' ? { text: part } : part || [],
  );
  const work = duties[0] ?? beginningOn(facts, mode);
  const source = work?.day ?? days[0] ?? (facts?.stay ? undefined : facts?.carriedOver?.day);
  if (!source) return { lines, tone: facts?.trip || facts?.stay ? 'away' : 'plain' };
  const group = dutyGroup(source, context);
  return { lines, tone: group === 'FLIGHT' ? 'flying' : groupTones[group] };
}
