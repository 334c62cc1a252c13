// Writes the airport table, and prints how its sources' disagreements were settled. It fails if any was not.
import { renameSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readNames } from './names';
import { RULINGS } from './rulings';
import { readEvidence } from './sources';
import { makeTable } from './table';

const OUTPUT = fileURLToPath(new URL('../src/platform/places/airports.json', import.meta.url));

const { table, findings } = makeTable(await readEvidence(), RULINGS, readNames());

const unsettled = findings.filter(({ isSettled }) => !isSettled);
if (unsettled.length > 0) {
  for (const { about, code, outcome } of unsettled) console.error(`${code} (${about}): ${outcome}`);
  console.error('Settle these in server/airports/rulings.ts, as docs/places.md describes.');
  process.exit(1);
}

// A server may be reading the table meanwhile.
const draft = `${OUTPUT}.${process.pid}`;
writeFileSync(draft, JSON.stringify(table));
renameSync(draft, OUTPUT);

console.error(`${table.airports.length} airports, ${Object.keys(table.iataByIcao).length} ICAO codes`);
const outcomes = findings.map(({ about, outcome }) => `${about}: ${outcome}`);
for (const outcome of new Set(outcomes)) {
  console.error(`${String(outcomes.filter((other) => other === outcome).length).padStart(6)}  ${outcome}`);
}
