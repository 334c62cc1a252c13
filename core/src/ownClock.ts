// The clock that the person is living on.
import { zoneOffsetMin, type Moment } from './clock';
import { inSameCity, type RosterContext } from './context';
import { DAY_MS, JST_OFFSET_MIN, jstDate, toInstant } from './dates';
import type { Step } from './duty';
import type { Whereabouts } from './whereabouts';

export const JAPAN_ZONE = 'Asia/Tokyo';

/** No place puts its clocks forward and back again in less. */
const SHORTEST_SEASON_MS = 28 * DAY_MS;

export function isAbroad({ airport, offsetMin }: Moment, context: RosterContext): boolean {
  const zone = airport && context.placeOf(airport)?.zone;
  return zone ? zone !== JAPAN_ZONE : offsetMin !== JST_OFFSET_MIN;
}

/** The phone's zone tables may be stale or refuse the zone, so they only say whether the clocks have changed since `known`. */
function offsetAt(utc: string, zone: string | undefined, known: Step | undefined): number {
  const knownOffsetMin = known?.offsetMin ?? JST_OFFSET_MIN;
  if (!zone || zone === JAPAN_ZONE) return knownOffsetMin;
  try {
    return zoneOffsetMin(utc, zone) + (known ? knownOffsetMin - zoneOffsetMin(known.utc, zone) : 0);
  } catch (error) {
    if (error instanceof RangeError) return knownOffsetMin;
    throw error;
  }
}

/** That of where the roster puts them. Under way it is the destination's, and where the roster does not say, the base's. */
export function ownClockAt(epochMs: number, { at, duties }: Whereabouts, context: RosterContext): Moment {
  const isBehind = (step: Step) => step.airport !== null && step.epochMs <= epochMs;
  const isAhead = (step: Step) => step.airport !== null && step.epochMs > epochMs;
  const last = duties.findLast(({ steps }) => steps.some(isBehind))?.steps.findLast(isBehind);
  const next = duties.find(({ steps }) => steps.some(isAhead))?.steps.find(isAhead);
  const position = at(epochMs);
  const airport = position.airport ?? (position.isAway ? next?.airport : null) ?? context.baseOn(jstDate(epochMs));
  const [known, other] = [last, next].filter((step) => step?.airport && inSameCity(step.airport, airport, context));
  const utc = toInstant(epochMs);
  const isSteady = known && other?.offsetMin === known.offsetMin && other.epochMs - known.epochMs < SHORTEST_SEASON_MS;
  return { utc, airport, offsetMin: isSteady ? known.offsetMin : offsetAt(utc, context.placeOf(airport)?.zone, known) };
}
