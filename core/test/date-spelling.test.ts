import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS, dateAt, toInstant } from '../src';

test('dates and instants are spelt as Date spells them, whatever was asked before', () => {
  const nearMidnight = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -DAY_MS, max: DAY_MS }));
  const asked = fc.array(fc.tuple(nearMidnight, fc.constantFrom(0, 540, -480, 330)));
  fc.assert(
    fc.property(fc.integer({ min: -1000, max: 50_000 }), asked, (day, moments) => {
      for (const [ms, offsetMin] of moments) {
        const epochMs = day * DAY_MS + ms;
        expect(toInstant(epochMs)).toBe(`${new Date(epochMs).toISOString().slice(0, 19)}Z`);
        expect(dateAt(epochMs, offsetMin)).toBe(new Date(epochMs + offsetMin * MINUTE_MS).toISOString().slice(0, 10));
      }
    }),
    { seed: 1, numRuns: 500 },
  );
  expect(() => toInstant(NaN)).toThrow(RangeError);
});
