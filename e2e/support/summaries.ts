// Changes whose summaries have misled crew in roster tools, each with what it must and must not say.
import type { DayInput } from '@crewsched/core';
import { dutyOn, feb } from '../../server/test/support';

const on = (day: number, line: string, fields?: Partial<DayInput>) => dutyOn(feb(day), line, fields);

const SAPPORO = 'CS053 HND 10:00 CTS 11:35, CS058 CTS 12:30 HND 14:10';
const sapporo = (day: number, report = '09:00') => on(day, `DOM, report ${report}, ${SAPPORO}, release 14:40`);
const OSAKA = 'CS013 HND 08:00 ITM 09:05, CS018 ITM 10:00 HND 11:10';

export const HAKATA = { hotel: 'Hakata Station Hotel *4*', phone: '+81 92 000 0000', address: '1-1 Hakata-ku' };

const london = () => [
  on(12, 'INT, report 08:25, CS211 HND 09:55 LHR 24:25, release 24:55', { passportRequired: true }),
  on(15, 'INT, pickup 01:15, report 02:30, CS212 LHR 04:00 HND 17:55, release 18:25', { passportRequired: true }),
];

const LONDON_STAY = 'You stay in London from Fri 12 to Sun 14 (local dates)';

interface SummaryCase {
  name: string;
  before: DayInput[];
  after: DayInput[];
  /** Another change that is pending meanwhile. */
  neighbour?: DayInput;
  /** A day of February and a JST time. */
  now?: [number, string];
  lead: string;
  /** Without expanding the summary. */
  says?: string[];
  saysExpanded?: string[];
  never?: RegExp;
  nextCall?: string;
  /** By day of February. */
  markers?: Record<number, string>;
  afterColumn?: Record<number, string>;
}

const DIVERSION: SummaryCase = {
  name: 'a diversion while the third leg is under way',
  now: [10, '14:00'],
  before: [
    on(10, `DOM, report 07:00, ${OSAKA}, CS625 HND 13:30 KOJ 15:20, CS628 KOJ 16:05 HND 17:50, release 18:20`),
    on(11, 'DOM, report 08:50, CS241 HND 09:50 FUK 11:45, CS246 FUK 12:30 HND 14:05, release 14:35'),
  ],
  after: [
    on(10, `DOM, report 07:00, ${OSAKA}, CS625 HND 13:30 FUK 15:45, release 16:15`, {
      stay: HAKATA,
      note: 'Take a taxi, and keep the receipt.',
    }),
    on(11, 'DOM, report 09:05, CS246 FUK 12:30 HND 14:05 DH, release 14:35'),
  ],
  lead: 'You stay in Fukuoka tonight',
  says: [
    'Report at FUK (Fukuoka), not HND, on Thu 11: 09:05 JST',
    'CS625 goes to FUK, not KOJ, on Wed 10: 13:30 – 15:45 JST',
    'Removed on Wed 10: CS628 KOJ → HND',
    'You deadhead on CS246 on Thu 11',
  ],
  saysExpanded: ['Hakata Station Hotel *4*'],
  never: /07:00/,
  nextCall: 'Your next report: Thu 11 Feb, 09:05 JST at FUK',
  markers: { 11: 'Report 15 min later on Thu 11: 09:05 JST at FUK' },
  afterColumn: { 10: 'Stay in Fukuoka' },
};

export const SUMMARY_CASES: SummaryCase[] = [
  {
    name: 'a call-out before the standby would have begun',
    before: [on(10, 'SBY, HSB HND 09:00 HND 17:00')],
    after: [on(10, 'DOM, report 08:00, CS053 HND 09:30 CTS 11:05, CS058 CTS 12:30 HND 14:10')],
    lead: 'Called out on Wed 10: report 08:00 JST at HND (1 h earlier than your standby)',
    never: /later/,
  },
  {
    name: 'a call-out during the standby',
    now: [10, '06:00'],
    before: [on(10, 'SBY, HSB HND 05:00 HND 14:00')],
    after: [on(10, 'DOM, report 07:50, CS053 HND 09:00 CTS 10:35, CS058 CTS 11:30 HND 13:10')],
    lead: 'Called out on Wed 10: report 07:50 JST at HND, in 1 h 50 min',
    never: /later/,
    nextCall: 'Your next report: Wed 10 Feb, 07:50 JST at HND',
  },
  {
    name: 'a call-out that keeps the first hour of standby',
    before: [on(10, 'SBY, HSB HND 06:00 HND 15:00')],
    after: [on(10, `DOM, HSB HND 06:00 HND 07:00, report 08:50, ${SAPPORO}, release 14:40`)],
    lead: 'Called out on Wed 10: report 08:50 JST at HND',
    nextCall: 'Your next duty: HSB from Wed 10 Feb, 06:00 JST at HND, then report 08:50 JST at HND',
  },
  {
    name: 'standby with only a report becomes a simulator',
    before: [on(10, 'SBY, report 06:00, release 18:00')],
    after: [on(10, 'TRN, SIM HND 13:00 HND 17:00')],
    lead: 'Starts 7 h later on Wed 10: SIM from 13:00 JST at HND',
    never: /the same/,
  },
  {
    name: 'a report with no jobs becomes an early job',
    before: [on(10, 'SBY, report 13:00')],
    after: [on(10, 'TRN, SIM HND 05:00 HND 09:00')],
    lead: 'Starts 8 h earlier on Wed 10: SIM from 05:00 JST at HND',
  },
  DIVERSION,
  {
    name: "Wednesday's duty slips into the place of Thursday's",
    before: [
      on(10, 'TRN, report 23:30, SIM HND 24:00 HND 28:00'),
      on(11, 'DOM, report 20:00, CS041 HND 21:00 HND 22:00'),
    ],
    after: [on(11, 'TRN, report 00:30, SIM HND 01:00 HND 05:00')],
    lead: 'Report 1 h later: Wed 10, 23:30 JST becomes Thu 11, 00:30 JST at HND',
    says: ['Duty removed on Thu 11: the one from 20:00 JST (CS041)'],
    markers: { 11: 'the one from 20:00 JST' },
  },
  {
    name: 'the same report at Narita',
    before: [sapporo(10)],
    after: [on(10, 'DOM, report 09:00, CS153 NRT 10:00 CTS 11:35, CS058 CTS 12:30 HND 14:10, release 14:40')],
    lead: 'Report at NRT, not HND, on Wed 10: 09:00 JST',
    never: /stays/,
  },
  {
    name: 'the duty ends at Narita',
    before: [sapporo(10)],
    after: [on(10, 'DOM, report 09:00, CS053 HND 10:00 CTS 11:35, CS058 CTS 12:30 NRT 14:10, release 14:40')],
    lead: 'The duty of Wed 10 ends at NRT, not HND: 14:40 JST',
  },
  {
    name: 'leave becomes a day off',
    before: [on(10, 'AL')],
    after: [on(10, 'OFF')],
    lead: 'Wed 10 becomes OFF, not AL',
  },
  {
    name: 'a release runs into a day off',
    before: [on(10, `DOM, report 09:00, ${SAPPORO}, release 17:05`), on(11, 'OFF')],
    after: [on(10, `DOM, report 09:00, ${SAPPORO}, release 25:05`), on(11, 'OFF')],
    lead: 'The duty runs into your day off on Thu 11: release 01:05 JST at HND',
    says: ['Release 8 h later: Wed 10, 17:05 JST becomes Thu 11, 01:05 JST at HND'],
  },
  ...[[on(13, 'OFF'), on(14, 'OFF')], []].map((between) => ({
    name: `a London trip over ${between.length ? 'days off' : 'blank dates'}`,
    before: [sapporo(12), ...between, sapporo(15)],
    after: london(),
    lead: LONDON_STAY,
    markers: { 13: LONDON_STAY, 14: LONDON_STAY },
    afterColumn: { 13: 'Stay in London', 14: 'Stay in London' },
  })),
  {
    name: 'a month of small shifts hides a trip',
    before: [...[12, 13, 14].map((day) => on(day, 'OFF')), ...[10, 11, 17, 18, 19, 20].map((day) => sapporo(day))],
    after: [...london(), ...[10, 11, 17, 18, 19, 20].map((day) => sapporo(day, '08:55'))],
    lead: LONDON_STAY,
    says: [
      'Day off lost on Fri 12: report 08:25 JST at HND',
      'Day off lost on Sat 13, Sun 14',
      'Passport now needed on Fri 12, Mon 15',
    ],
    saysExpanded: ['Small shifts: report Wed 10, 08:55 JST (5 min earlier); report Thu 11, 08:55 JST'],
  },
  {
    name: 'the next report is one that the change leaves alone',
    before: [25, 26, 27, 28].map((day) => sapporo(day)),
    after: [on(25, 'OFF'), sapporo(26), sapporo(27), sapporo(28, '08:00')],
    lead: 'Report 1 h earlier on Sun 28: 08:00 JST at HND',
    nextCall: 'Your next report: Fri 26 Feb, 09:00 JST at HND',
  },
  {
    name: 'a neighbouring change shortens the same rest',
    before: [sapporo(22), sapporo(23)],
    after: [on(22, `DOM, report 09:00, ${SAPPORO}, release 22:45`), sapporo(23)],
    neighbour: sapporo(23, '05:30'),
    lead: 'Release 8 h 5 min later on Mon 22: 22:45 JST at HND',
    says: ['6 h 45 min of rest before Tue 23, if both pending changes are approved'],
  },
  {
    name: 'the second duty of a date starts earlier',
    before: [
      on(10, `DOM, report 07:00, ${OSAKA}, release 11:40`),
      on(10, 'TRN, report 21:00, SIM HND 21:30 HND 23:30'),
    ],
    after: [on(10, `DOM, report 07:00, ${OSAKA}, release 11:40`), on(10, 'TRN, report 20:00, SIM HND 20:30 HND 22:30')],
    lead: 'Report 1 h earlier on Wed 10 (duty 2): 20:00 JST at HND',
    says: ['Shorter rest before Wed 10 (duty 2)'],
    nextCall: 'Your next report: Wed 10 Feb, 07:00 JST at HND',
  },
];
