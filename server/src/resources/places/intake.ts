// Checks a list of the company's places before it replaces the stored one.
import type { PlaceInput } from '@crewsched/core/contract';
import type { Queries } from '../../platform/database/database';
import { ApiError, invalidField } from '../../platform/errors';
import { cityAmbiguity } from '../../platform/places/cities';
import { canonicalCode } from '../../platform/places/company';
import { placeFinder, readPlaces } from '../../platform/places/directory';
import { findZone } from '../../platform/zones/offsets';

/** Gives the list with each zone spelt as the tz database does. */
export function checkPlaces(inputs: PlaceInput[]): PlaceInput[] {
  const seen = new Set<string>();
  return inputs.map((input, index) => {
    const code = canonicalCode(input.code);
    if (seen.has(code)) throw invalidField(`[${index}].code`, `${code} appears twice`);
    seen.add(code);

    const zone = findZone(input.zone);
    if (!zone) throw invalidField(`[${index}].zone`, `${input.zone} is not a time zone, such as Asia/Tokyo`);

    const ambiguity = input.city && cityAmbiguity(input.city, zone);
    if (ambiguity) throw invalidField(`[${index}].city`, `${input.city} ${ambiguity}`);
    return { ...input, zone };
  });
}

/** A base gives free days their zone, so no roster could be sent for a person whose base had gone. */
export async function checkBasesKept(db: Queries, places: PlaceInput[]): Promise<void> {
  const findBefore = await readPlaces(db);
  const findAfter = placeFinder(places);
  const crew = await db.selectFrom('crew').select(['id', 'base_airport as base']).orderBy('id').execute();
  const stranded = crew.find(({ base }) => findBefore(base) && !findAfter(base));
  if (stranded) {
    throw new ApiError(
      'INVALID_REQUEST',
      `${stranded.base} is the base of ${stranded.id}. Keep it, or give them another base first`,
    );
  }
}
