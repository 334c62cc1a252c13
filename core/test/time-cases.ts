export const PHONE_ZONES = [
  'Asia/Tokyo',
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Pacific/Kiritimati',
];

// prettier-ignore
const TABLE = [
  // Duty date, instant, airport, its offset, then JST, UTC and LCL.
  ['02-10', '02-10T01:00', 'HND', 540, '10:00', '01:00', '10:00', 'a Tokyo morning'],
  ['02-01', '01-31T22:40', 'HND', 540, '07:40', '22:40 −1', '07:40', 'an earlier date, across a month'],
  ['02-02', '02-01T15:05', 'HND', 540, '00:05', '15:05 −1', '00:05', 'midnight is not 24:05'],
  ['03-14', '03-13T17:30', 'HND', 540, '02:30', '17:30 −1', '02:30', "inside an American phone's clock gap"],
  ['03-28', '03-28T01:30', 'HND', 540, '10:30', '01:30', '10:30', "inside a London phone's clock gap"],
  ['07-25', '07-25T06:50', 'LAX', -420, '15:50', '06:50', '23:50 −1', 'a local date behind the duty date'],
  ['02-01', '02-02T20:00', 'HND', 540, '05:00 +2', '20:00 +1', '05:00 +2', 'two days on'],
  ['02-10', '02-10T12:00', 'DEL', 330, '21:00', '12:00', '17:30', 'a half-hour zone'],
  ['03-14', '03-14T06:59', 'JFK', -300, '15:59', '06:59', '01:59', "just before the airport's clock change"],
  ['03-14', '03-14T07:00', 'JFK', -240, '16:00', '07:00', '03:00', "just after the airport's clock change"],
  ['01-16', '01-15T17:00', 'YVR', -420, '02:00', '17:00 −1', '10:00 −1', 'zone rules that changed in 2026'],
] as const;

export const TIME_CASES = TABLE.map(([date, utc, airport, offsetMin, jst, inUtc, local, kind]) => ({
  date: `2027-${date}`,
  utc: `2027-${utc}:00Z`,
  airport,
  offsetMin,
  shown: [jst, inUtc, local],
  kind,
}));
