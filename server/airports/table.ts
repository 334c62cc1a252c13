import type { AirportFile } from '../src/platform/places/airport-table';
import { nameAirports } from './cities';
import { recorder, type Finding } from './findings';
import { settleIcaoCodes } from './icao';
import { settleIdentities } from './identity';
import type { Names } from './names';
import type { Rulings } from './rulings';
import type { Evidence } from './sources';
import { settleZones } from './zones';

/** The table is fit to use only if every finding is settled. */
export function makeTable(evidence: Evidence[], rulings: Rulings, names: Names[]) {
  const findings: Finding[] = [];
  const identified = settleIdentities(evidence, rulings.identity, recorder(findings, 'identity'));
  const zones = settleZones(identified, rulings.zone, recorder(findings, 'zone'));
  const iataByIcao = settleIcaoCodes(identified, rulings.icao, recorder(findings, 'icao'));
  const airports = nameAirports(identified, names, recorder(findings, 'names')).flatMap(({ code, ...naming }) => {
    const zone = zones.get(code);
    return zone ? [{ code, zone, ...naming }] : [];
  });
  return { table: { airports, iataByIcao } satisfies AirportFile, findings };
}
