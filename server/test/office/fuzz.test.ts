import { RosterInput } from '@crewsched/core/contract';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { Refusal } from '../../src/commands/office/readers/problems';
import { splitRange } from '../../src/commands/office/readers/ranges';
import { placeFinder } from '../../src/platform/places/directory';
import { readRoster } from '../../src/resources/rosters/intake';
import { rostersIn, sample } from './support';

const SEED = 20_300_204;
const findPlace = placeFinder([]);

/** Either the server would take every roster, or the refusal is one written for the scheduler. */
async function outcomeOf(content: string | Uint8Array): Promise<'read' | 'refused'> {
  const rosters = await rostersIn(content).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    expect(error.message).toMatch(/^line \d+: |^The (file|workbook|sheets) /m);
    expect(error.message).not.toMatch(/undefined|NaN|\[object/);
  });
  for (const { from, to, days } of rosters ?? []) {
    for (const range of splitRange({ from, to })) {
      const own = days.filter(({ date }) => date >= range.from && date <= range.to);
      readRoster(RosterInput.parse({ ...range, days: own, issuedBy: 'Sato' }), 'C1001', findPlace);
    }
  }
  return rosters ? 'read' : 'refused';
}

async function fuzz(files: fc.Arbitrary<string | Uint8Array>, numRuns: number) {
  const seen = new Set<string>();
  await fc.assert(
    fc.asyncProperty(files, async (file) => void seen.add(await outcomeOf(file))),
    { seed: SEED, numRuns },
  );
  expect(seen).toEqual(new Set(['read', 'refused']));
}

const MISTYPED = ['clean.csv', 'irregular/every-column.csv'];

test.each(MISTYPED)('mistyped cells in %s give a roster that the server takes, or a clear refusal', async (name) => {
  const grid = readFileSync(sample(name), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const pieces = [...'0123459:+-/. ",;\n翌時分ZL', '00', '24', '2030', '1970', '2099', '12-31', '01-01', 'PM', 'Feb'];
  const cell = fc.oneof(
    fc.constantFrom(...grid.flat()),
    fc.string({ unit: fc.constantFrom(...pieces), maxLength: 6 }),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  const edit = fc.tuple(fc.nat(grid.length - 1), fc.nat(grid[0]!.length - 1), cell, fc.boolean());
  const edits = fc.array(edit, { minLength: 1, maxLength: 3 });
  const files = edits.map((list) => {
    const rows = structuredClone(grid);
    for (const [row, column, text, isAdded] of list) rows[row]![column] = (isAdded ? rows[row]![column] : '') + text;
    return rows.map((cells) => cells.join(',')).join('\n');
  });
  await fuzz(files, 1000);
});

test.each(['excel-japan.csv', 'typed.csv', 'workbook.xlsx'])('so do damaged bytes in %s', async (name) => {
  const bytes = readFileSync(sample(name));
  const edits = fc.array(fc.tuple(fc.nat(bytes.length - 1), fc.nat(255)), { minLength: 1, maxLength: 2 });
  const files = edits.map((list) => Object.assign(Buffer.from(bytes), Object.fromEntries(list)));
  await fuzz(files, 200);
});
