import fc from 'fast-check';
import type { DutyDay, ScheduleChange } from '../../src';
import { clash, draftDay, inOrder, type DutyDraft } from './drafts';
import { dutyPlans, minutesBetween } from './duties';
import { EDITS, EDIT_NAMES, type Draws, type EditName } from './edits';
import { isPublished, rosterDrafts, writeDays, type IrregularRoster, type Person } from './rosters';
import { DAY, instantAt } from './world';

export interface IrregularChange extends IrregularRoster {
  /** Pending against `days`. */
  change: ScheduleChange;
  /** The whole roster once it is approved. */
  proposed: DutyDay[];
  edits: EditName[];
}

const PROPOSED = 'proposed-';

/** The approved duty that a proposed one was edited from, if any. */
export const originOf = (duty: DutyDay, approved: DutyDay[]) => approved.find(({ id }) => PROPOSED + id === duty.id);

const editPlans = fc.record({
  name: fc.constantFrom(...EDIT_NAMES),
  // Often none, since the hard changes are those that alter one duty in several ways.
  dutiesOn: fc.constantFrom(0, 0, 1, 3),
  draws: fc.record({
    sign: fc.constantFrom(-1, 1),
    minutes: minutesBetween(15, 480),
    timeOfDay: minutesBetween(0, DAY - 5),
    plan: dutyPlans,
  }),
});

const fitsIn = (duty: DutyDraft, drafts: DutyDraft[], person: Person) =>
  isPublished(person, draftDay(duty)) &&
  drafts.every((other) => other === duty || (other.key !== duty.key && !clash(duty, other)));

/** Edits the first duty from `start` on for which the result is a roster that the server would take. */
function tryEdit(drafts: DutyDraft[], person: Person, name: EditName, draws: Draws, start: number) {
  for (let tried = 0; tried < drafts.length; tried++) {
    const index = (start + tried) % drafts.length;
    const replacement = EDITS[name](drafts[index], drafts[index + 1], draws);
    if (!replacement) continue;
    const made = replacement.filter(Boolean);
    const edited = drafts.toSpliced(index, 2, ...made);
    if (made.every((duty) => fitsIn(duty, edited, person))) return { drafts: inOrder(edited), index };
  }
}

function changeBetween(days: DutyDay[], proposed: DutyDay[]) {
  const textOn = (date: string, side: DutyDay[]) =>
    JSON.stringify(side.filter((day) => day.date === date)).replaceAll(PROPOSED, '');
  const dates = [...new Set([...days, ...proposed].map(({ date }) => date))].sort();
  const altered = dates.filter((date) => textOn(date, days) !== textOn(date, proposed));
  if (altered.length === 0) return undefined;
  const isInside = ({ date }: DutyDay) => altered[0] <= date && date <= altered.at(-1);
  return {
    id: 'change',
    status: 'PENDING',
    issuedAt: instantAt(-2 * DAY),
    respondBy: null,
    fromDate: altered[0],
    toDate: altered.at(-1),
    before: days.filter(isInside),
    after: proposed.filter(isInside),
  } as ScheduleChange;
}

export const irregularChanges: fc.Arbitrary<IrregularChange> = fc.noBias(
  fc
    .tuple(rosterDrafts, fc.nat(23), fc.array(editPlans, { minLength: 1, maxLength: 3 }))
    .map(([{ person, drafts }, firstIndex, plans]) => {
      let edited = { drafts, index: firstIndex };
      const edits: EditName[] = [];
      for (const { name, dutiesOn, draws } of plans) {
        const result = tryEdit(edited.drafts, person, name, draws, edited.index + dutiesOn);
        if (!result) continue;
        edited = result;
        edits.push(name);
      }
      const days = writeDays(drafts, person);
      const proposed = writeDays(edited.drafts, person, PROPOSED);
      return { person, days, proposed, edits, change: changeBetween(days, proposed) };
    })
    .filter(({ change }) => change !== undefined),
);
