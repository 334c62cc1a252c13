import { beforeAll, describe, expect, test } from 'vitest';
import type { Finding } from '../../airports/findings';
import { readNames } from '../../airports/names';
import { RULINGS, type Rulings } from '../../airports/rulings';
import { bestListing, readEvidence, type Evidence } from '../../airports/sources';
import { makeTable } from '../../airports/table';
import { airportTable } from '../../src/platform/places/airport-table';
import { placeFinder, requirePlace } from '../../src/platform/places/directory';
import { findZone, offsetAt } from '../../src/platform/zones/offsets';

const airport = (code: string) => requirePlace(placeFinder([]), code, 'code');

const unsettled = ({ findings }: { findings: Finding[] }) =>
  findings.filter(({ isSettled }) => !isSettled).map(({ code, outcome }) => `${code}: ${outcome}`);

let evidence: Evidence[];
beforeAll(async () => {
  evidence = await readEvidence();
});

describe('the check against the sources', () => {
  test('leaves nothing unsettled, and gives the table that the server reads', () => {
    const made = makeTable(evidence, RULINGS, readNames());
    expect(unsettled(made)).toEqual([]);
    expect(airportTable().airports).toEqual(made.table.airports);
  });

  const zoneRuling = (code: string, zone: string) => ({ zone: [{ codes: [code], zone, reason: '' }] });

  test.each<[string, string[], Partial<Rulings>]>([
    ['TJG: the lists say Asia/Jakarta, and the map Asia/Makassar', ['TJG'], {}],
    ['BSZ: is it Manas', ['BSZ'], {}],
    ['MGMM: OurAirports gives it to FRS', ['FRS', 'MCR'], {}],
    ['PSC: the ruling is stale', ['PSC'], zoneRuling('PSC', 'America/Los_Angeles')],
    ['TJG: the ruling is stale', ['TJG'], zoneRuling('TJG', 'Europe/London')],
    ['XTC: the ruling is stale', [], zoneRuling('XTC', 'Asia/Tokyo')],
    ['HND: the ruling is stale', ['HND'], { identity: [{ code: 'HND', country: 'JP', reason: '' }] }],
    ['RJTT: the ruling is stale', ['HND', 'NRT'], { icao: [{ iataByIcao: { RJTT: 'NRT' }, reason: '' }] }],
  ])('reports "%s"', (problem, codes, rulings) => {
    const some = evidence.filter(({ code }) => codes.includes(code));
    const made = makeTable(some, { identity: [], zone: [], icao: [], ...rulings }, []);
    expect(unsettled(made)).toEqual([expect.stringContaining(problem)]);
  });
});

test('every listed code is an airport with a known zone and names', () => {
  expect(evidence.length).toBeGreaterThan(10_000);
  const airports = evidence.map(({ code }) => airport(code));
  expect(airports.filter(({ zone, name, city }) => !findZone(zone) || !name || !city)).toEqual([]);
});

test.each([
  ['CUU', -6],
  ['URC', 8],
  ['KCA', 8],
  ['MLG', 7],
  ['PSC', -8],
  ['KTI', 7],
  ['TRA', 9],
  ['OGN', 9],
  ['BSZ', 6],
  ['PHH', 5.75],
  ['OOL', 10],
  ['BWT', 11],
  ['THL', 6.5],
  ['CTM', -5],
  ['TOF', 7],
])('%s is %d hours from UTC in February 2027', (code, hours) => {
  expect(offsetAt(airport(code).zone, '2027-02-14T00:00:00Z')).toBe(hours * 60);
});

test.each([
  ['RJTT', 'HND'],
  ['RJDA', 'AXJ'],
  ['EGLL', 'LHR'],
  ['LTFM', 'IST'],
  ['VDTI', 'KTI'],
  ['ENSO', 'SRP'],
  // One list gives these to Stord and Tokyo Station. They belong to Svea and Indianapolis Executive.
  ['ENSA', undefined],
  ['KTYQ', undefined],
])('the ICAO code %s gives %s', (icao, code) => {
  expect(placeFinder([])(icao)?.code).toBe(code);
});

test("all of Japan's airports have Japanese names", () => {
  const inJapan = evidence.filter((listed) => bestListing(listed).country === 'JP').map(({ code }) => airport(code));
  expect(inJapan).toContainEqual(expect.objectContaining({ code: 'HND', name: 'Haneda', nameJa: '羽田' }));
  expect(inJapan.filter(({ nameJa, cityJa }) => !nameJa || !cityJa)).toEqual([]);
});

describe('cities', () => {
  test.each([
    ['Tokyo', 'TYO', 'HND NRT'],
    ['Osaka', 'OSA', 'ITM KIX UKB'],
    ['Sapporo', 'SPK', 'CTS OKD'],
    ['Nagoya', 'NGO', 'NGO NKM'],
    ['New York', 'NYC', 'JFK EWR LGA'],
    ['London', 'LON', 'LHR LGW LCY LTN STN'],
    ['Paris', 'PAR', 'CDG ORY LBG'],
    ['Seoul', 'SEL', 'ICN GMP'],
    ['Shanghai', 'SHA', 'PVG SHA'],
    ['Taipei', 'TPE', 'TPE TSA'],
    ['Bangkok', 'BKK', 'BKK DMK'],
    ['Phnom Penh', 'PNH', 'PNH KTI'],
  ])('%s is %s, with %s', (city, cityId, codes) => {
    for (const code of codes.split(' ')) expect(airport(code)).toMatchObject({ city, cityId });
  });

  test.each([
    ['LHR', 'YXU'],
    ['PDX', 'PWM'],
    ['KCZ', 'COK'],
    ['NOG', 'OLS'],
  ])('%s and %s serve different cities of one name', (first, second) => {
    expect(airport(first).city).toBe(airport(second).city);
    expect(airport(first).cityId).not.toBe(airport(second).cityId);
  });

  test('each has one name in each language', () => {
    const { airports } = airportTable();
    const names = new Map(airports.map(({ cityId, city, cityJa }) => [cityId, `${city} ${cityJa}`]));
    expect(airports.filter(({ cityId, city, cityJa }) => names.get(cityId) !== `${city} ${cityJa}`)).toEqual([]);
  });
});
