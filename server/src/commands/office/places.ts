import type { Place } from '@crewsched/core/contract';
import { airportTable } from '../../platform/places/airport-table';
import { airportOfCity } from '../../platform/places/cities';
import { resolveCompanyPlaces } from '../../platform/places/company';
import type { Client } from './client';
import { counted, print } from './output';
import { PLACE_TABLE, readPlaceList } from './readers/place-list';
import { readTableFile } from './table-file';

/** Shows a misspelt city, and a code that is an airport's by accident. */
function describePlace({ code, zone, name, nameJa, cityId, city }: Place): string {
  const airport = airportTable().find(code);
  return [
    `${code}  ${nameJa ? `${name} / ${nameJa}` : name}`,
    zone,
    airportOfCity(cityId) ? `in ${city}` : `in ${city} (a city with no airport)`,
    ...(airport ? [`in place of the airport ${airport.name} (${airport.zone})`] : []),
  ].join(', ');
}

export async function loadPlaces(office: Client, file: string, { sheet }: { sheet?: string }) {
  const inputs = readPlaceList(await readTableFile(file, PLACE_TABLE, sheet));
  await office.put('/places', inputs);
  for (const place of resolveCompanyPlaces(inputs).values()) print(describePlace(place));
  print(`Loaded ${counted(inputs.length, 'place')}, in place of any before.`);
}
