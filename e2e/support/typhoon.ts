// Wednesday 10 February: a typhoon closes Kagoshima, and staff send five changes in three hours.
import type { DayInput } from '@crewsched/core';
import { dutyOn, feb } from '../../server/test/support';

const on = (day: number, line: string, fields?: Partial<DayInput>) => dutyOn(feb(day), line, fields);

const MORNING = 'DOM, report 07:00, CS013 HND 08:00 ITM 09:05, CS018 ITM 10:00 HND 11:10';
const HOTEL = { stay: { hotel: 'Hakata Station Hotel', phone: '+81 92 000 0000' } };

const THURSDAY = on(11, 'DOM, report 08:50, CS241 HND 09:50 FUK 11:45, CS246 FUK 12:30 HND 14:05, release 14:35');
const STRANDED = on(10, `${MORNING}, CS625 HND 13:30 FUK 15:45, release 16:15`, HOTEL);

export const BEFORE_TYPHOON = [
  on(10, `${MORNING}, CS625 HND 13:30 KOJ 15:20, CS628 KOJ 16:05 HND 17:50, release 18:20`),
  THURSDAY,
];

/** The person is in the air from 13:30 to 15:45. */
export const TYPHOON_SENDS = [
  {
    at: '12:55',
    issuedBy: 'Sato',
    reason: { en: 'CS628 waits for the wind to drop', ja: '強風のため CS628 は遅延' },
    days: [on(10, `${MORNING}, CS625 HND 13:30 KOJ 15:20, CS628 KOJ 17:05 HND 18:50, release 19:20`), THURSDAY],
  },
  {
    at: '13:20',
    issuedBy: 'Sato',
    reason: { en: 'Typhoon closed Kagoshima', ja: '台風で鹿児島が閉鎖。福岡へ' },
    days: [on(10, `${MORNING}, CS625 HND 13:30 FUK 15:45, CS260 FUK 17:00 HND 18:35 DH, release 19:05`), THURSDAY],
  },
  {
    at: '14:40',
    issuedBy: 'Mori',
    reason: {
      en: 'Take a taxi to the hotel, and keep the receipt',
      ja: 'ホテルへはタクシーで。領収書を保管してください',
    },
    days: [STRANDED, on(11, 'DOM, report 11:30, CS246 FUK 12:30 HND 14:05 DH, release 14:35')],
  },
  {
    at: '15:08',
    issuedBy: 'Mori',
    reason: { en: 'Operate CS246 tomorrow', ja: '明日は CS246 に乗務' },
    days: [STRANDED, on(11, 'DOM, report 11:30, CS246 FUK 12:30 HND 14:05, release 14:35')],
  },
  {
    at: '15:55',
    issuedBy: 'Kato',
    reason: { en: 'An earlier briefing', ja: 'ブリーフィングを繰り上げ' },
    days: [STRANDED, on(11, 'DOM, report 11:00, CS246 FUK 12:30 HND 14:05, release 14:35')],
  },
];
