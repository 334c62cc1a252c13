import fc from 'fast-check';
import { expect, test } from 'vitest';
import { flightKey, flightNumberKey } from '../src';

test('a number that looks plain has the key of its other spellings, alone and in an id', () => {
  const numbers = fc.stringMatching(/^[ABC01]{2,3}-?[012]{1,4}A?$/);
  const endings = fc.constantFrom('-20270210-HND', '-20270210-HND-2', '-20270210-RJTT');
  fc.assert(
    fc.property(numbers, endings, (number, ending) => {
      const respelt = `${number.toLowerCase()}便`;
      expect(flightNumberKey(number)).toBe(flightNumberKey(respelt));
      expect(flightKey(number + ending)).toBe(flightKey(respelt + ending));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
