// A wrong ICAO code would give a wrong airport, while a missing one is only refused. So one list's word is not enough.
import type { Recorder } from './findings';
import type { Evidence } from './sources';

export interface IcaoRuling {
  iataByIcao: Record<string, string>;
  reason: string;
}

/** Both lists also hold national codes in this column. */
const isIcao = (code: string) => /^[A-Z]{4}$/.test(code);

export function settleIcaoCodes(airports: Evidence[], rulings: IcaoRuling[], record: Recorder): Record<string, string> {
  const holders = new Map(airports.map(({ code, airportData }) => [airportData?.icao, code]));
  const ruled = new Map(rulings.flatMap((ruling) => Object.entries(ruling.iataByIcao)));
  const iataByIcao: Record<string, string> = {};

  for (const { code, airportData, ourAirports } of airports) {
    if (!airportData || !isIcao(airportData.icao)) continue;
    if (ourAirports?.country !== airportData.country || !isIcao(ourAirports.icao)) {
      record.settled(code, 'left out, as only one list has it');
      continue;
    }
    const { icao } = ourAirports;
    if (icao === airportData.icao) {
      iataByIcao[icao] = code;
    } else if (!holders.has(icao)) {
      holders.set(icao, code);
      iataByIcao[icao] = code;
      record.settled(code, 'OurAirports, which follows reissued codes');
    } else if (!ruled.has(icao)) {
      record.unsettled(icao, `OurAirports gives it to ${code}, and airport-data-js to ${holders.get(icao)}`);
    }
  }

  const codes = new Set(airports.map(({ code }) => code));
  for (const [icao, code] of ruled) {
    if (icao in iataByIcao) record.unsettled(icao, `the ruling is stale: the rules give it to ${iataByIcao[icao]}`);
    else if (!codes.has(code)) record.unsettled(icao, 'the ruling is stale: there is no such airport');
    else record.settled(icao, 'ruling');
    iataByIcao[icao] = code;
  }
  return iataByIcao;
}
