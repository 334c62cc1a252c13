// Up to three sources vote on an airport's zone: the two lists, and the map of zones at its position.
import { find as zonesAt } from 'geo-tz/all';
import moment from 'moment-timezone';
import { keepSameTime } from '../src/platform/zones/same-time';
import type { Recorder } from './findings';
import { bestListing, type Evidence, type Listing } from './sources';

export interface ZoneRuling {
  codes: string[];
  zone: string;
  reason: string;
}

interface Verdict {
  zone: string;
  /** Absent where the sources agree. */
  rule?: string;
}

const BEIJING = 'Asia/Shanghai';

const listingsOf = ({ airportData, openTravel }: Evidence) => [airportData, openTravel].filter((listing) => !!listing);

/** Where zones overlap, the map bears out whichever of them is listed. */
function mappedZone({ latitude, longitude, zone }: Listing): string | undefined {
  const zones = zonesAt(latitude, longitude);
  return zones.find((mapped) => keepSameTime(mapped, zone)) ?? zones[0];
}

function claimsOf(airport: Evidence) {
  const listings = listingsOf(airport);
  return { listed: listings.map(({ zone }) => zone), mapped: listings.flatMap((listing) => mappedZone(listing) ?? []) };
}

const allAgree = (zones: string[]) => zones.every((zone) => keepSameTime(zone, zones[0] ?? zone));

function applyRules(country: string, listed: string[], mapped: string[]): Verdict | undefined {
  const [firstListed] = listed;
  if (country === 'CN') {
    return { zone: BEIJING, ...(!allAgree([BEIJING, ...listed, ...mapped]) && { rule: 'Beijing time' }) };
  }
  if (firstListed && allAgree([...listed, ...mapped])) return { zone: firstListed };

  // The map has no vote where the lists put the airport in different zones of it.
  const votes = [...listed, ...(allAgree(mapped) ? mapped.slice(0, 1) : [])];
  const majority = votes.find((zone) => votes.filter((other) => keepSameTime(zone, other)).length >= 2);
  if (majority) return { zone: majority, rule: 'two of three' };

  const zonesOfCountry: string[] = moment.tz.zonesForCountry(country) ?? [];
  const possible = votes.filter((zone) => zonesOfCountry.some((other) => keepSameTime(zone, other)));
  const [onlyPossible] = possible;
  return onlyPossible && possible.length === 1 ? { zone: onlyPossible, rule: "the country's zones" } : undefined;
}

/** By IATA code. An airport whose zone is unsettled is left out. */
export function settleZones(airports: Evidence[], rulings: ZoneRuling[], record: Recorder): Map<string, string> {
  const unused = new Map(rulings.flatMap(({ codes, zone }) => codes.map((code) => [code, zone] as const)));
  const zones = new Map<string, string>();
  for (const airport of airports) {
    const { code } = airport;
    const { listed, mapped } = claimsOf(airport);
    const claims = `the lists say ${listed.join(' and ')}, and the map ${[...new Set(mapped)].join(' or ')}`;
    const byRule = applyRules(bestListing(airport).country, listed, mapped);
    const ruled = unused.get(code);
    unused.delete(code);
    const verdict = ruled ? { zone: ruled, rule: 'ruling' } : byRule;

    if (!verdict) {
      record.unsettled(code, claims);
    } else if (ruled && byRule && keepSameTime(ruled, byRule.zone)) {
      record.unsettled(code, 'the ruling is stale: the rules give the same time');
    } else if (ruled && ![...listed, ...mapped].some((zone) => keepSameTime(zone, ruled))) {
      record.unsettled(code, `the ruling is stale: ${claims}`);
    } else {
      zones.set(code, verdict.zone);
      if (verdict.rule) record.settled(code, verdict.rule);
    }
  }
  for (const code of unused.keys()) record.unsettled(code, 'the ruling is stale: there is no such airport');
  return zones;
}
