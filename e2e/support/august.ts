// A month abroad. Times are JST, as `dutyOn` takes them.
import { datesIn } from '@crewsched/core';
import type { Page } from '@playwright/test';
import { dayOff, dutyOn, jst, type TestServer } from '.';
import { setClocks } from './steps';

export const aug = (day: number) => `2027-08-${String(day).padStart(2, '0')}`;

const on = (day: number, line: string, fields = {}) => dutyOn(aug(day), line, fields);

const ABROAD = { passportRequired: true, mealProvided: true };

const MIDTOWN = { hotel: 'Midtown Crew Hotel', phone: '+1 (212) 555-0142 ext. 4', address: '120 W 45th St' };

const simulator = on(10, 'TRN, report 12:30, SIM HND 13:00 HND 18:30, release 19:00');
simulator.jobs[0].place = 'Training centre, bay 3';

const DUTIES = [
  // Free in New York from 11:40 on Tuesday the 3rd until 10:40 on Thursday the 5th.
  on(3, 'INT, report 09:20, CS006 HND 11:05 JFK 24:10, release 24:40', { ...ABROAD, stay: MIDTOWN }),
  on(6, 'INT, report 00:55, CS005 JFK 02:25 HND 16:35, release 17:05', { ...ABROAD, pickupUtc: jst(aug(5), '23:40') }),
  simulator,
  // The report is at 00:30 on Sunday the 15th in Sydney, which is still Saturday in Japan.
  on(12, 'INT, report 17:50, CS879 HND 19:20 SYD 29:00, release 29:30', { ...ABROAD, stay: { hotel: 'Harbour Inn' } }),
  on(14, 'INT, report 23:30, CS880 SYD 25:00 HND 34:40, release 35:10', ABROAD),
  on(20, 'SBY, HSB HND 06:00 HND 14:00'),
  on(21, 'HOME-SBY2, HSB HND 12:00 HND 20:00'),
  on(23, 'DOM, report 05:30, CS011 HND 06:30 ITM 07:35, CS014 ITM 08:15 HND 09:25, release 09:55'),
  on(23, 'INT, report 22:35, CS849 HND 24:05 BKK 31:05, release 31:35', ABROAD),
  on(25, 'INT, pickup 21:35, report 22:35, CS850 BKK 24:05 HND 30:05, release 30:35', ABROAD),
];

const AWAY = [4, 5, 13, 15, 24, 26].map(aug);

/** The 28th is blank, and the last two dates are not published. */
export const AUGUST_PUBLISHED = { from: aug(1), to: aug(29) };

export const august = () =>
  datesIn(AUGUST_PUBLISHED).flatMap((date) => {
    const duties = DUTIES.filter((duty) => duty.date === date);
    return duties.length || AWAY.includes(date) || date === aug(28) ? duties : dayOff(date);
  });

/** Publishes the month, and sets both clocks to a JST time in it. */
export async function beInAugust(page: Page, server: TestServer, desk, day: number, time: string) {
  // A session ends after 90 idle days.
  for (const date of ['2027-04-20', '2027-07-01']) {
    server.clock.set(jst(date, '10:00'));
    await desk.schedule();
  }
  await desk.send(august(), AUGUST_PUBLISHED);
  await setClocks(page, server, jst(aug(day), time));
}
