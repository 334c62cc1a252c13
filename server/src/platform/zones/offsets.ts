// Zone rules come from npm, because the tables built into Node and into phones go stale.
import moment from 'moment-timezone';

export const TZ_VERSION = moment.tz.dataVersion;

/** The zone's name as the tz database spells it, if there is such a zone. */
export const findZone = (name: string) => moment.tz.zone(name)?.name;

/** The library respells the name at every look-up, which takes longer than finding the offset. */
const zones = new Map<string, moment.MomentZone>();

/** Minutes east of UTC. */
export function offsetAt(zoneName: string, instant: string | number): number {
  const zone = zones.get(zoneName) ?? moment.tz.zone(zoneName);
  if (!zone) throw new Error(`Unknown time zone ${zoneName}`);
  zones.set(zoneName, zone);
  return 0 - Math.round(zone.utcOffset(typeof instant === 'string' ? Date.parse(instant) : instant));
}
