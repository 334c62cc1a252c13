// Where the person sleeps, and how long they rest. Both reach past the change's own dates.
import { onBothSides, staysDiffer } from '../comparison';
import type { RosterContext } from '../context';
import type { DutyDay } from '../contract';
import { datesIn, jstDate } from '../dates';
import { restBetween, type Duty } from '../duty';
import { groupBy } from '../lists';
import type { Sides } from '../pairing';
import { localDatesOf, type Stay, type Whereabouts } from '../whereabouts';
import { SMALL_SHIFT_MIN, between, numbered, type Impact } from './impact';

/** A rest of two days holds a day off, whose loss has a line of its own. */
export const LONGEST_REST_TOLD_MIN = 48 * 60;

const endMsOf = ({ arrival, untilMs }: Stay) => Math.max(untilMs, arrival.end.epochMs + 1);

const datesOf = (stay: Stay) => datesIn({ from: stay.arrival.day.date, to: jstDate(endMsOf(stay) - 1) });

const spanOf = (stay: Stay) => between(datesOf(stay), stay.arrival.end.epochMs, endMsOf(stay));

const overlap = (a: Stay, b: Stay) => a.arrival.end.epochMs < endMsOf(b) && b.arrival.end.epochMs < endMsOf(a);

export function stayImpacts(whereabouts: Sides<Whereabouts>, context: RosterContext): Impact[] {
  const gone = new Set(whereabouts.before.stays);
  const dated = [...gone].flatMap((stay) => datesOf(stay).map((date) => ({ date, stay })));
  const formerByDate = groupBy(dated, ({ date }) => date);
  function takeMatchingStay(stay: Stay, isAlike: (former: Stay) => boolean) {
    const former = datesOf(stay)
      .flatMap((date) => formerByDate.get(date) ?? [])
      .find((other) => gone.has(other.stay) && overlap(stay, other.stay) && isAlike(other.stay))?.stay;
    if (former) gone.delete(former);
    return former;
  }

  const impacts = whereabouts.after.stays
    .map((stay) => ({ stay, former: takeMatchingStay(stay, (other) => !staysDiffer(stay, other, context)) }))
    .flatMap(({ stay, former }): Impact[] => {
      if (!former)
        return [
          {
            kind: 'stayAdded',
            stay,
            former: takeMatchingStay(stay, (other) => staysDiffer(stay, other, context)),
            ...spanOf(stay),
          },
        ];
      const { before, after } = onBothSides((side) => localDatesOf(side === 'before' ? former : stay));
      if (before.from === after.from && before.to === after.to) return [];
      const edges = [former, stay].flatMap((side) => [
        endMsOf(side),
        ...(before.from === after.from ? [] : [side.arrival.end.epochMs]),
      ]);
      return [{ kind: 'stayAltered', stay, former, ...between([stay, former].flatMap(datesOf), ...edges) }];
    });
  return [...impacts, ...[...gone].map((stay): Impact => ({ kind: 'stayRemoved', stay, ...spanOf(stay) }))];
}

/** `pairs` are the change's duties that carry an old one on. Days outside the change are the same on both sides. */
export function restImpacts(whereabouts: Sides<Whereabouts>, pairs: Sides<Duty>[]): Impact[] {
  const olds = whereabouts.before.duties;
  const oldIndexes = new Map<DutyDay, number | undefined>(olds.map(({ day }, index) => [day, index]));
  for (const { before, after } of pairs) oldIndexes.set(after.day, oldIndexes.get(before.day));
  function oldRestAfter(index: number) {
    const earlier = olds[index];
    const later = olds[index + 1];
    return earlier && later && restBetween(earlier, later);
  }

  const onDate = groupBy(whereabouts.after.duties, ({ day }) => day.date);
  return whereabouts.after.duties.flatMap((duty, index, all): Impact[] => {
    const earlier = all[index - 1];
    if (!earlier) return [];
    const after = restBetween(earlier, duty);
    const before =
      oldRestAfter((oldIndexes.get(duty.day) ?? NaN) - 1) ?? oldRestAfter(oldIndexes.get(earlier.day) ?? NaN);
    const isShorter = before === undefined || before - after >= (after < 0 ? 1 : SMALL_SHIFT_MIN);
    if (!isShorter || after >= LONGEST_REST_TOLD_MIN) return [];
    const siblings = onDate.get(duty.day.date) ?? [];
    return [
      {
        kind: 'rest',
        ...numbered(duty, siblings),
        before,
        after,
        ...between([duty.day.date, earlier.day.date], earlier.end.epochMs, duty.start.epochMs),
      },
    ];
  });
}
