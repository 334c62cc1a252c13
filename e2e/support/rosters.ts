import { addDays, datesIn, type DayInput } from '@crewsched/core';
import { FEBRUARY, dayOff, flightDetails, flyingDay, jst, leg } from '../../server/test/support';

export const CODES = [
  { code: 'DOM', kind: 'DUTY', group: 'FLIGHT', description: 'Domestic flying duty.' },
  { code: 'INT', kind: 'DUTY', group: 'FLIGHT', description: 'International flying duty.' },
  { code: 'SBY', kind: 'DUTY', group: 'STANDBY', description: 'Standby at the airport.' },
  { code: 'OFF', kind: 'DUTY', group: 'OFF', description: 'Day off.' },
  { code: 'AL', kind: 'DUTY', group: 'LEAVE', description: 'Annual leave.' },
  { code: 'HSB', kind: 'JOB', group: 'STANDBY', description: 'Standby at home.' },
  { code: 'SIM', kind: 'JOB', group: 'GROUND', description: 'Simulator.' },
  { code: 'FLT', kind: 'JOB', group: 'FLIGHT', description: 'A flight that you operate.' },
];

/** Four days: out to Los Angeles in the evening, a stay, and home on the fourth morning. */
export function losAngelesTrip(date: string): DayInput[] {
  const second = addDays(date, 1);
  const third = addDays(date, 2);
  const fourth = addDays(date, 3);
  const shared = { dutyCode: 'INT', tripId: `LAX-${date}`, passportRequired: true, mealProvided: true };
  const out = { flightNo: 'CS106', arrAirport: 'LAX', endUtc: jst(second, '08:55') };
  const home = { flightNo: 'CS105', depAirport: 'LAX', arrAirport: 'HND', endUtc: jst(fourth, '05:20') };
  return [
    {
      ...shared,
      date,
      reportUtc: jst(date, '21:15'),
      releaseUtc: jst(second, '09:25'),
      jobs: [leg(date, '22:55', out)],
    },
    {
      ...shared,
      date: third,
      reportUtc: jst(third, '15:50'),
      releaseUtc: jst(fourth, '05:50'),
      jobs: [leg(third, '17:20', home)],
    },
  ];
}

/** Sapporo and back at 10:00 on the 9th and 10th, a Los Angeles trip from the 12th to the 15th, and days off. */
export const february = (): DayInput[] =>
  datesIn(FEBRUARY).flatMap((date) => {
    const day = Number(date.slice(8));
    if (day === 12) return losAngelesTrip(date);
    if (day > 12 && day <= 15) return [];
    return day === 9 || day === 10 ? flyingDay(date) : dayOff(date);
  });

/** Days of several heights, so that a list cannot guess them. */
export const mixedDays = (from: string, to: string): DayInput[] =>
  datesIn({ from, to }).map((date) => {
    const turn = (Date.parse(date) / 86_400_000) % 5;
    return turn < 2
      ? flyingDay(date)
      : turn === 2
        ? flyingDay(date, '13:00', { jobs: [leg(date, '13:00')] })
        : dayOff(date);
  });

/** Every part of a flight's record, with its duty time over the limit. */
export const fullFlight = (date: string) =>
  flightDetails(date, {
    crew: [{ name: 'Kenji Suzuki', position: 'Captain', qualifications: ['B787 type rating', 'CAT III'] }],
    jumpSeat: [{ name: 'Rin Mori', affiliation: 'Flight Standards' }],
    memo: '<b>Snow</b> at Chitose.',
    links: [{ label: 'Airport guide', url: 'https://guide.example/cts' }],
    plannedFdpMin: 781,
    maxFdpMin: 780,
    plannedLandings: 2,
    maxLandings: 4,
  });
