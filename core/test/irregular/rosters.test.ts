import { expect, test } from 'vitest';
import {
  buildTimeline,
  monthRange,
  outlookAt,
  ownClockAt,
  readClock,
  rosterContext,
  totalsFor,
  whereaboutsOf,
  type RosterContext,
} from '../../src';
import { CODES, PLACES, marksOf, modelOf, msAt, sampleRosters, type IrregularRoster } from '.';
import { describeDays } from './describe';
import { IRREGULAR_KINDS } from './kinds';
import { MINUTES, type Model } from './model';
import { DAY, cityOf, dateOf, offsetOf } from './world';

const modelled = sampleRosters(300).map((roster) => ({ roster, model: modelOf(roster) }));

/** `disagreements` lists where the product's answer is not the model's. */
function expectAgreement(disagreements: (roster: IrregularRoster, model: Model, context: RosterContext) => unknown[]) {
  for (const { roster, model } of modelled) {
    const [first] = disagreements(roster, model, rosterContext(CODES, roster.person, PLACES));
    expect(first, first && `${JSON.stringify([first, roster.person])}\n${describeDays(roster.days)}\n`).toBeUndefined();
  }
}

const differs = ({ product, model }) => Object.keys(model).some((key) => product[key] !== model[key]);

test.each(Object.entries(IRREGULAR_KINDS))('the generator makes %s', (_kind, isIn) => {
  expect(modelled.filter(({ roster, model }) => isIn(roster, model)).length).toBeGreaterThanOrEqual(5);
});

test('totals agree with the model, by month and for a single date', () => {
  const ranges = [monthRange('2027-02'), monthRange('2027-03'), { from: dateOf(3), to: dateOf(3) }];
  expectAgreement(({ days }, model, context) =>
    ranges
      .map((range) => ({ range, product: totalsFor(range, days, context), model: model.totals(range) }))
      .filter(differs),
  );
});

test('whereabouts agree with the model', () => {
  expectAgreement(({ days }, model, context) => {
    const { at } = whereaboutsOf(days, context);
    const everySixHours = Array.from({ length: MINUTES / 360 }, (_, index) => index * 360);
    return [...everySixHours, ...days.flatMap(marksOf)]
      .flatMap((minute) => [minute - 1, minute])
      .map((minute) => {
        const { isAway, stay } = at(msAt(minute));
        return {
          when: [dateOf(Math.floor(minute / DAY)), minute % DAY],
          product: { isAway, stayCity: stay && cityOf(stay.airport) },
          model: { isAway: model.isAwayAt(minute), stayCity: model.stayCityAt(minute) },
        };
      })
      .filter(differs);
  });
});

test('what is next agrees with the model', () => {
  expectAgreement(({ days }, model, context) =>
    days
      .flatMap(marksOf)
      .filter((_minute, index) => index % 3 === 0)
      // By turns at a mark and just before one.
      .map((minute, index) => minute - (index % 2))
      .map((minute) => {
        const { approved } = outlookAt(msAt(minute), days, [], context);
        const next = model.nextMarkAfter(minute);
        return {
          minute,
          product: { nextMs: approved?.step.epochMs, onDuty: approved?.onDuty ?? false },
          model: { nextMs: next === undefined ? undefined : msAt(next), onDuty: model.dutyAt(minute) !== undefined },
        };
      })
      .filter(differs),
  );
});

test("on a stay the person's own clock is that city's, and at home it is Japan's", () => {
  expectAgreement(({ days }, model, context) => {
    const whereabouts = whereaboutsOf(days, context);
    return Array.from({ length: MINUTES / 720 }, (_, index) => index * 720)
      .filter((minute) => model.stayCityAt(minute) || !model.isAwayAt(minute))
      .map((minute) => ({
        minute,
        product: ownClockAt(msAt(minute), whereabouts, context),
        model: { offsetMin: offsetOf(PLACES.find(({ city }) => city === model.stayCityAt(minute))?.code ?? 'HND') },
      }))
      .filter(differs);
  });
});

test('no local date on which work begins looks free', () => {
  expectAgreement(({ days }, _model, context) => {
    const whereabouts = whereaboutsOf(days, context);
    const timeline = buildTimeline(whereabouts, { from: dateOf(-3), to: dateOf(20) });
    return whereabouts.duties.filter(({ day, ready }) => {
      const { date } = readClock(ready, 'LCL');
      return date !== day.date && !(timeline.get(date)?.beginsLocally?.ready.epochMs <= ready.epochMs);
    });
  });
});
