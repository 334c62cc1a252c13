import type { CodeDefinition, Place } from '../../src';

export const DAY = 24 * 60;

/** The rosters cross a month's end, and are over before any of these places changes its clocks. */
export const FIRST_DATE = '2027-02-22';
export const ROSTER_DAYS = 12;

const AIRPORTS: Record<string, [city: string, zone: string, offsetMin: number]> = {
  HND: ['Tokyo', 'Asia/Tokyo', 540],
  NRT: ['Tokyo', 'Asia/Tokyo', 540],
  ITM: ['Osaka', 'Asia/Tokyo', 540],
  KIX: ['Osaka', 'Asia/Tokyo', 540],
  CTS: ['Sapporo', 'Asia/Tokyo', 540],
  FUK: ['Fukuoka', 'Asia/Tokyo', 540],
  ICN: ['Seoul', 'Asia/Seoul', 540],
  DEL: ['Delhi', 'Asia/Kolkata', 330],
  LHR: ['London', 'Europe/London', 0],
  JFK: ['New York', 'America/New_York', -300],
  LAX: ['Los Angeles', 'America/Los_Angeles', -480],
  HNL: ['Honolulu', 'Pacific/Honolulu', -600],
  CXI: ['Kiritimati', 'Pacific/Kiritimati', 840],
};

export const AIRPORT_CODES = Object.keys(AIRPORTS);
export const cityOf = (airport: string) => AIRPORTS[airport][0];
export const zoneOf = (airport: string) => AIRPORTS[airport][1];
export const offsetOf = (airport: string) => AIRPORTS[airport][2];

/** The city's other airport, where it has two. */
export const twinOf = (airport: string) =>
  AIRPORT_CODES.find((code) => code !== airport && cityOf(code) === cityOf(airport)) ?? airport;

export const PLACES: Place[] = AIRPORT_CODES.map((code) => ({
  code,
  zone: zoneOf(code),
  name: `${cityOf(code)} ${code}`,
  nameJa: null,
  cityId: cityOf(code),
  city: cityOf(code),
  cityJa: null,
}));

const define = (kind: CodeDefinition['kind'], groups: Record<string, CodeDefinition['group']>) =>
  Object.entries(groups).map(([code, group]) => ({ kind, code, group, description: '' }));

export const CODES: CodeDefinition[] = [
  ...define('DUTY', { DOM: 'FLIGHT', INT: 'FLIGHT', SBY: 'STANDBY', TRN: 'GROUND', OFF: 'OFF', AL: 'LEAVE' }),
  ...define('JOB', { FLT: 'FLIGHT', DH: 'FLIGHT', SBY: 'STANDBY', SIM: 'GROUND', MTG: 'GROUND', TAXI: 'GROUND' }),
];

// Minutes and days are counted from the JST midnight that begins the first date.
const ORIGIN_MS = Date.parse(`${FIRST_DATE}T00:00+09:00`);

/** Writing instants would otherwise take most of the generator's time. */
const instants: Record<number, string> = {};

export const msAt = (minute: number) => ORIGIN_MS + minute * 60_000;
export const instantAt = (minute: number) =>
  (instants[minute] ??= new Date(msAt(minute)).toISOString().replace('.000', ''));
export const minuteOf = (utc: string) => (Date.parse(utc) - ORIGIN_MS) / 60_000;
export const dayAt = (minute: number) => Math.floor(minute / DAY);
export const dayOf = (date: string) => dayAt(minuteOf(`${date}T00:00+09:00`));
export const dateOf = (day: number) => instantAt(day * DAY + offsetOf('HND')).slice(0, 10);
