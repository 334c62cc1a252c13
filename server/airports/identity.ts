// IATA reuses codes, so the two lists can mean different airports by one code. Only one of them is kept.
import type { Recorder } from './findings';
import type { Evidence } from './sources';

export interface IdentityRuling {
  code: string;
  /** Where the airport that holds the code is. */
  country: string;
  reason: string;
}

const isContested = ({ airportData, openTravel }: Evidence) =>
  airportData && openTravel && airportData.country !== openTravel.country;

const within = (country: string | undefined, { code, airportData, openTravel, ourAirports }: Evidence): Evidence => ({
  code,
  airportData: airportData?.country === country ? airportData : undefined,
  openTravel: openTravel?.country === country ? openTravel : undefined,
  ourAirports: ourAirports?.country === country ? ourAirports : undefined,
});

export function settleIdentities(airports: Evidence[], rulings: IdentityRuling[], record: Recorder): Evidence[] {
  const unused = new Set(rulings);
  const settled = airports.map((airport) => {
    if (!isContested(airport)) return airport;
    const { code, airportData, openTravel } = airport;
    const countries = [airportData?.country, openTravel?.country];
    const ruling = rulings.find((entry) => entry.code === code && countries.includes(entry.country));
    if (ruling) {
      unused.delete(ruling);
      record.settled(code, 'ruling');
    } else if (airportData?.isScheduled) {
      record.unsettled(code, `is it ${airportData.name} or ${openTravel?.name} (${countries.join(' or ')})?`);
    } else {
      record.settled(code, 'OpenTravelData, as the other airport has no scheduled flights');
    }
    return within(ruling?.country ?? openTravel?.country, airport);
  });
  for (const { code } of unused) record.unsettled(code, 'the ruling is stale: it chooses between no two airports');
  return settled;
}
