// Puts a change's impacts in the order in which a tired person needs them.
import { DAY_MS, inRange, jstDate } from '../dates';
import { callsOf } from '../duty';
import { travels } from '../jobs';
import { leastBy } from '../lists';
import { SMALL_SHIFT_MIN, type Impact } from './impact';

const WEIGHTIEST_FIRST = [
  'callOut',
  'sleep',
  'dayOffLost',
  'earlierStart',
  'place',
  'passport',
  'slightlyEarlierStart',
  'legs',
  'laterStart',
  'laterEnd',
  'overHours',
  'nearHours',
  'rest',
  'other',
  'minor',
  'totals',
] as const;
export type Weight = (typeof WEIGHTIEST_FIRST)[number];

const WEIGHTS: Record<Exclude<Impact['kind'], 'shift' | 'hours'>, Weight> = {
  callOut: 'callOut',
  stayAdded: 'sleep',
  stayAltered: 'sleep',
  stayRemoved: 'sleep',
  dayOffLost: 'dayOffLost',
  leaveLost: 'dayOffLost',
  intoDayOff: 'dayOffLost',
  dutyAdded: 'earlierStart',
  startPlace: 'place',
  endPlace: 'place',
  venue: 'place',
  clock: 'place',
  pickupRemoved: 'place',
  passportNeeded: 'passport',
  dutyRemoved: 'legs',
  dutyMerged: 'legs',
  rerouted: 'legs',
  jobsRemoved: 'legs',
  jobsAdded: 'legs',
  deadhead: 'legs',
  newCall: 'laterStart',
  reportRemoved: 'laterStart',
  rest: 'rest',
  replaced: 'other',
  retimed: 'other',
  dayOffGained: 'other',
  leaveGained: 'other',
  code: 'other',
  hotel: 'other',
  note: 'other',
  hotelRemoved: 'other',
  noteRemoved: 'other',
  details: 'minor',
  nightsAway: 'totals',
  flightTime: 'totals',
};

export type ShiftImpact = Extract<Impact, { kind: 'shift' }>;

const isSmallShift = (impact: Impact): impact is ShiftImpact =>
  impact.kind === 'shift' && Math.abs(impact.minutes) < SMALL_SHIFT_MIN;

const isEarlierStart = ({ edge, minutes, advancesDate }: ShiftImpact) =>
  edge === 'start' && (minutes < 0 || advancesDate);

export function weightOf(impact: Impact): Weight {
  if (impact.kind === 'dutyAdded' && impact.replaces) return 'dayOffLost';
  if ('jobs' in impact && !impact.jobs.some(travels)) return 'other';
  if (impact.kind === 'hours') return impact.level === 'over' ? 'overHours' : 'nearHours';
  if (impact.kind !== 'shift') return WEIGHTS[impact.kind];
  const isSmall: boolean = isSmallShift(impact);
  if (isEarlierStart(impact)) return isSmall ? 'slightlyEarlierStart' : 'earlierStart';
  if (isSmall) return 'minor';
  return impact.edge === 'start' ? 'laterStart' : impact.minutes > 0 ? 'laterEnd' : 'other';
}

const rankOf = (impact: Impact) => WEIGHTIEST_FIRST.indexOf(weightOf(impact));

/** Hours, rest and totals only follow from other differences, so they never lead. */
const canLead = (impact: Impact) => impact.kind !== 'hours' && !['rest', 'totals'].includes(weightOf(impact));

/** What is still ahead comes first, then by weight, then by time. */
const inOrder = (impacts: Impact[], now: number) =>
  [...impacts].sort(
    (a, b) => Number(a.untilMs <= now) - Number(b.untilMs <= now) || rankOf(a) - rankOf(b) || a.fromMs - b.fromMs,
  );

/** Each is one line for any number of dates, and says nothing of those between them. */
const DATE_LIST_KINDS: Impact['kind'][] = [
  'dayOffLost',
  'leaveLost',
  'dayOffGained',
  'leaveGained',
  'passportNeeded',
  'details',
];

function isWithinADay({ kind, dates, fromMs, untilMs }: Impact, now: number): boolean {
  if (untilMs <= now || fromMs >= now + DAY_MS) return false;
  const soon = { from: jstDate(now), to: jstDate(now + DAY_MS) };
  return !DATE_LIST_KINDS.includes(kind) || dates.length === 1 || dates.some((date) => inRange(date, soon));
}

/** The weightiest difference in the next 24 hours, else the weightiest still ahead, else the weightiest. */
export function leadOf(impacts: Impact[], now: number): Impact | undefined {
  const candidates = inOrder(impacts.filter(canLead), now);
  return candidates.find((impact) => isWithinADay(impact, now)) ?? candidates[0];
}

/** Small shifts share a line. */
export type SummaryLine = Impact | ShiftImpact[];

export interface Summary {
  lead?: Impact;
  /** All but the lead, in order. */
  lines: SummaryLine[];
  /** Those that show however little room there is. However many there are of one weight, they crowd out no other. */
  neverFolded: SummaryLine[];
  /** The others, in the order in which they get room. */
  foldable: SummaryLine[];
}

/** The window of hours that is nearest its maximum or furthest over, with this change alone and with all pending ones. */
function tightestHours(impacts: Impact[]): Impact[] {
  const hours = impacts.filter((impact) => impact.kind === 'hours');
  return [hours.filter(({ needsOthers }) => !needsOthers), hours].flatMap(
    (windows) => leastBy(windows, ({ limit, after }) => limit.maxMin / after) ?? [],
  );
}

export function summarize(impacts: Impact[], now: number): Summary {
  const lead = leadOf(impacts, now);
  const others = inOrder(impacts, now).filter((impact) => impact !== lead);
  const small = others.filter(isSmallShift);
  const heads = others.filter((impact) => !isSmallShift(impact) || impact === small[0]);

  const weights = heads.map(weightOf);
  const isFirstOfWeight = (impact: Impact) => heads[weights.indexOf(weightOf(impact))] === impact;
  const downTo = (weight: Weight) => heads.filter((impact) => rankOf(impact) <= WEIGHTIEST_FIRST.indexOf(weight));
  const neverFolded = new Set([
    ...downTo('passport').filter((impact) => isFirstOfWeight(impact) || DATE_LIST_KINDS.includes(impact.kind)),
    ...heads.filter(({ kind, needsOthers }) => needsOthers && kind !== 'hours'),
    ...tightestHours(heads),
  ]);
  const byNeed = new Set([
    ...downTo('slightlyEarlierStart'),
    ...heads.filter((impact) => weightOf(impact) === 'overHours'),
    ...downTo('rest').filter(isFirstOfWeight),
    ...heads,
  ]);
  const foldable = [...byNeed].filter((impact) => !neverFolded.has(impact));

  const sharedLine = [...small].sort((a, b) => a.fromMs - b.fromMs);
  const toLine = (impact: Impact): SummaryLine => (small.length > 1 && impact === small[0] ? sharedLine : impact);
  return { lead, lines: heads.map(toLine), neverFolded: [...neverFolded].map(toLine), foldable: foldable.map(toLine) };
}

const TURN_UP_KINDS: Impact['kind'][] = ['callOut', 'dutyAdded', 'dutyRemoved'];

const VITAL_KINDS: Impact['kind'][] = [...TURN_UP_KINDS, 'startPlace', 'pickupRemoved', 'reportRemoved'];

/** Whoever missed it would be late, in the wrong place, or there for nothing. */
const isVital = (impact: Impact) =>
  impact.kind === 'shift'
    ? callsOf(impact.duty).includes(impact.after) && isEarlierStart(impact)
    : VITAL_KINDS.includes(impact.kind);

export const saysWhenToTurnUp = (impact: Impact) =>
  impact.kind === 'shift' ? impact.edge === 'start' : TURN_UP_KINDS.includes(impact.kind);

/** A date's marker: the lead among what concerns it, then its weightiest new time and whatever else is vital. */
export function headlinesFor(date: string, impacts: Impact[], now: number): Impact[] {
  const own = impacts.filter(({ dates }) => dates.includes(date));
  const ahead = inOrder(own, now).filter(({ untilMs }) => untilMs > now);
  const turnUp = ahead.find(saysWhenToTurnUp);
  const others = ahead.filter((impact) => impact === turnUp || isVital(impact));
  return [...new Set([leadOf(own, now), ...others])].filter((impact) => impact !== undefined);
}
