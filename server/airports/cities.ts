// Gives each airport a short name and the city that it serves.
import { cityOf, nameKey } from '../src/platform/places/cities';
import type { Recorder } from './findings';
import type { Names } from './names';
import { bestListing, type Evidence, type Listing } from './sources';

/** Stockholm's Arlanda and Skavsta are 112 km apart. */
const SAME_CITY_KM = 120;
const KM_PER_DEGREE = 111;

function kmBetween(a: Listing, b: Listing): number {
  const eastward = (a.longitude - b.longitude) * Math.cos((a.latitude * Math.PI) / 180);
  return KM_PER_DEGREE * Math.hypot(a.latitude - b.latitude, eastward);
}

const shorten = (name: string) =>
  name.replace(/ \(.*\)$/, '').replace(/( (International|Regional|Municipal))*( Airport)?$/i, '');

const cityKey = ({ country }: Listing, city: string) => `${country} ${nameKey(city)}`;

/** An airport with no written names joins the nearest city of its listed city's name, if one is close. */
export function nameAirports(airports: Evidence[], written: Names[], record: Recorder): Names[] {
  const unnamed = new Map(airports.map((airport) => [airport.code, airport]));
  const byCityName = new Map<string, { listing: Listing; names: Names }[]>();
  const named: Names[] = [];

  function add(listing: Listing, names: Names) {
    const key = cityKey(listing, names.city);
    byCityName.set(key, [...(byCityName.get(key) ?? []), { listing, names }]);
    named.push(names);
  }

  for (const names of written) {
    const airport = unnamed.get(names.code);
    unnamed.delete(names.code);
    if (airport) add(bestListing(airport), names);
    else record.unsettled(names.code, 'names.csv has it twice, or there is no such airport');
  }

  for (const [code, airport] of unnamed) {
    const listing = bestListing(airport);
    const name = shorten(listing.name);
    const city = airport.openTravel?.city ?? name;
    const [nearest] = (byCityName.get(cityKey(listing, city)) ?? [])
      .map((other) => ({ names: other.names, km: kmBetween(listing, other.listing) }))
      .filter(({ km }) => km <= SAME_CITY_KM)
      .sort((a, b) => a.km - b.km);
    add(listing, { code, name, nameJa: null, ...cityOf(nearest?.names ?? { cityId: code, city, cityJa: null }) });
  }
  return named;
}
