// Random runs against the real server. Reminders, the calendar and the icon must always end up equal to what it holds.
// The expected values are worked out from the server's replies with none of the product's code.
import fc from 'fast-check';
import { approveChange } from '@/services/approval';
import { followMirrors } from '@/services/mirrors/followMirrors';
import { monthQuery } from '@/services/queries/months';
import { openSavedSession, signOut } from '@/services/session/account';
import { usePreferences } from '@/stores/preferences';
import {
  PASSWORD,
  activateAs,
  currentSession,
  dayOff,
  flyingDay,
  inDays,
  jst,
  leg,
  newCrew,
  syncAndSave,
} from './support';
import {
  calendarApp,
  calendarEvents,
  madeCalendars,
  moveApp,
  notifications,
  resetPhone,
  scheduled,
} from './support/mirrors';
import { nativeCalls, nativeCallsDone } from './support/nativeCalls';

const DATES = [3, 4, 5, 7, 40, 75].map(inDays);
const PUBLISHED = { from: inDays(-10), to: inDays(80) };
const CITIES = { FUK: 'Fukuoka', BKK: 'Bangkok' };

const oneWay = (date: string, flightNo: string, depAirport: string, arrAirport: string, fields = {}) => ({
  date,
  dutyCode: 'INT',
  reportUtc: jst(date, '10:00'),
  jobs: [leg(date, '11:00', { flightNo, depAirport, arrAirport })],
  ...fields,
});

const onGround = (date: string, jobCode: string, time: string) => ({
  date,
  dutyCode: jobCode,
  jobs: [leg(date, time, { jobCode, flightNo: null, arrAirport: 'HND' })],
});

/** A date has a day duty, and after it perhaps an evening meeting. So which duty stands for which is never in doubt. */
const VARIANTS = [
  () => [],
  (date) => [dayOff(date)],
  (date) => [flyingDay(date)],
  (date) => [flyingDay(date, '08:30')],
  (date) => [flyingDay(date, '10:00', { mealProvided: true })],
  (date) => [flyingDay(date, '11:00'), onGround(date, 'MTG', '18:00')],
  (date) => [onGround(date, 'HSB', '06:00'), onGround(date, 'MTG', '19:00')],
  (date) => [oneWay(date, 'CS255', 'HND', 'FUK')],
  (date) => [oneWay(date, 'CS847', 'HND', 'BKK')],
  (date) => [oneWay(date, 'CS848', 'BKK', 'HND', { pickupUtc: jst(date, '08:40') })],
];

const instants = (...texts) => texts.filter(Boolean).map((text) => Date.parse(text));
const workOf = (day) =>
  instants(day.reportUtc, day.releaseUtc, ...day.jobs.flatMap((job) => [job.startUtc, job.endUtc]));
const readyOf = (day) => (day ? Math.min(...instants(day.pickupUtc), ...workOf(day)) : Infinity);
const isTimed = (day) => day.jobs.length > 0;
const slotOf = (day) => `${day.date} ${day.dutyCode === 'MTG'}`;
const gistOf = (...days) =>
  JSON.stringify(days.map((day) => day && [day.dutyCode, day.mealProvided, workOf(day), day.jobs[0]?.flightNo]));

function expectedReminders(approved, proposed, leadMin) {
  const slots = new Set([...approved, ...proposed].filter(isTimed).map(slotOf));
  return [...slots]
    .map((slot) => {
      const [before, after] = [approved, proposed].map((days) =>
        days.find((day) => isTimed(day) && slotOf(day) === slot),
      );
      const first = readyOf(after) <= readyOf(before) ? after : before;
      const isInBangkok = first.jobs[0].depAirport === 'BKK';
      const time = new Date(readyOf(first) + (isInBangkok ? 7 : 9) * 3_600_000).toISOString().slice(11, 16);
      return {
        at: readyOf(first) - leadMin * 60_000,
        time: `${time} ${isInBangkok ? 'Bangkok' : 'JST'}`,
        isPending: gistOf(before) !== gistOf(after),
      };
    })
    .sort((a, b) => a.at - b.at);
}

function expectedEvents(approved) {
  const stays = approved.filter(isTimed).flatMap((day, index, duties) => {
    const { arrAirport } = day.jobs.at(-1);
    const next = duties[index + 1];
    if (arrAirport === 'HND' || (next && next.jobs[0].depAirport !== arrAirport)) return [];
    const endMs = next ? Math.min(...workOf(next)) : Date.parse(`${PUBLISHED.to}T24:00+09:00`);
    return `Stay in ${CITIES[arrAirport]} ${Math.max(...workOf(day))} ${endMs}`;
  });
  const days = approved.map((day) => {
    if (!isTimed(day)) return `OFF ${day.date},${day.date}`;
    const stops = [day.jobs[0].depAirport, ...day.jobs.flatMap((job) => (job.flightNo ? job.arrAirport : []))];
    return `${day.dutyCode} ${stops.join('–')} ${Math.min(...workOf(day))} ${Math.max(...workOf(day))}`;
  });
  return [...stays, ...days].sort();
}

function checkCalendar(approved, proposed, pending) {
  const shown = calendarEvents().filter(({ title }) => title !== 'Change pending');
  expect(
    shown
      .map(
        ({ title, dates, startMs, endMs }) =>
          `${title.replace('Change pending · ', '')} ${dates ?? `${startMs} ${endMs}`}`,
      )
      .sort(),
  ).toEqual(expectedEvents(approved));

  const marked = calendarEvents()
    .filter(({ title }) => title.startsWith('Change pending') && !title.includes('Stay'))
    .map(({ dates, startMs }) => dates?.[0] ?? new Date(startMs + 9 * 3_600_000).toISOString().slice(0, 10));
  for (const date of new Set([...DATES, ...marked])) {
    const [before, after] = [approved, proposed].map((days) => days.filter((day) => day.date === date));
    const marks = marked.filter((one) => one === date).length;
    const isCovered = pending.some(({ fromDate, toDate }) => fromDate <= date && date <= toDate);
    // Inside a change, a date can also differ only in where the person is.
    if (gistOf(...before) !== gistOf(...after) || (isCovered && marks))
      expect([date, marks]).toEqual([date, before.length || 1]);
    else expect([date, marks]).toEqual([date, 0]);
  }
}

const date = fc.constantFrom(...DATES);
const step = fc.oneof(
  { weight: 8, arbitrary: fc.record({ send: date, variant: fc.nat(VARIANTS.length - 1) }) },
  { weight: 3, arbitrary: fc.record({ approve: fc.constantFrom('here', 'here', 'elsewhere') }) },
  { weight: 1, arbitrary: fc.constant({ withdraw: true }) },
  {
    weight: 3,
    arbitrary: fc.record({
      choice: fc.constantFrom<object>(
        { reminders: false },
        { phoneCalendar: false },
        { reminders: true, phoneCalendar: true },
        { reminders: true, phoneCalendar: true },
        { reminderLeadMin: 30 },
        { reminderLeadMin: 240 },
      ),
    }),
  },
  { weight: 2, arbitrary: fc.constantFrom({ signsOut: true }, { deletes: 'event' }, { deletes: 'calendar' }) },
);
/** `overlap` takes the next step while this one's runs are under way. A number kills the app after so many native calls. */
const ending = fc.constantFrom<string | number>(
  'check',
  'check',
  'check',
  'check',
  'check',
  'overlap',
  'overlap',
  2,
  9,
  14,
);

async function run(script: [any, string | number][]) {
  await resetPhone();
  const { crew, desk } = await newCrew();
  await desk.send([flyingDay(inDays(-5)), ...DATES.slice(0, 5).map((day) => flyingDay(day))], PUBLISHED);
  await activateAs(crew);
  let stop = followMirrors(currentSession());
  const chosen = { reminders: true, phoneCalendar: true, reminderLeadMin: 120 };
  usePreferences.setState(chosen);
  await nativeCallsDone();

  async function take({ send, variant, approve, withdraw, choice, signsOut, deletes }: any) {
    const [first] = await desk.pending();
    const range = { from: send ?? first?.fromDate, to: send ?? first?.toDate };
    if (send) await desk.send(VARIANTS[variant](send), range);
    if (first && withdraw) await desk.send(await desk.schedule(range), range);
    if (first && approve === 'elsewhere') await desk.approve(first.id);
    if (first && approve === 'here') return approveChange(currentSession(), first.id, PASSWORD);
    if (choice) return usePreferences.setState(Object.assign(chosen, choice));
    if (deletes === 'event') madeCalendars()[0]?.events.pop();
    if (deletes === 'calendar') calendarApp.calendars.splice(1);
    if (signsOut) {
      nativeCalls.left = Infinity;
      await signOut();
      stop();
      await nativeCallsDone();
      expect([scheduled(), madeCalendars(), notifications.iconCount()]).toEqual([[], [], 0]);
      await activateAs(crew);
      stop = followMirrors(currentSession());
    }
    await syncAndSave();
  }

  async function relaunch() {
    await moveApp('background');
    stop();
    await currentSession().dispose();
    await nativeCallsDone();
    nativeCalls.left = Infinity;
    await moveApp('active');
    await openSavedSession();
    stop = followMirrors(currentSession());
    await syncAndSave();
    for (const day of DATES) await currentSession().cache.query(monthQuery(currentSession(), day.slice(0, 7)));
  }

  async function check() {
    const [approved, proposed, pending] = await Promise.all([
      desk.schedule(PUBLISHED),
      desk.lastSent(PUBLISHED),
      desk.pending(),
    ]);
    await moveApp('inactive');
    const ahead = (days) => days.filter((day) => day.date >= DATES[0]);
    expect(
      scheduled().map(({ at, content }) => ({
        at,
        time: /\d\d:\d\d \w+/.exec(content.title)![0],
        isPending: /approval/.test(content.title + content.body),
      })),
    ).toEqual(chosen.reminders ? expectedReminders(ahead(approved), ahead(proposed), chosen.reminderLeadMin) : []);
    expect(notifications.iconCount()).toBe(pending.length);
    expect(madeCalendars()).toHaveLength(Number(chosen.phoneCalendar));
    expect(calendarApp.calendars[0].events).toMatchObject([{ title: 'Dentist' }]);
    if (chosen.phoneCalendar) checkCalendar(approved, proposed, pending);
  }

  await moveApp('active');
  await syncAndSave();
  for (const [action, end] of script) {
    if (typeof end === 'number') nativeCalls.left = end;
    await take(action);
    if (typeof end === 'number') await relaunch();
    if (end === 'overlap') void moveApp('inactive');
    else await check();
  }
  await check();
  await signOut();
  stop();
}

const scripts = fc.noBias(fc.array(fc.tuple(step, ending), { minLength: 40, maxLength: 40 }));

test.each([1, 2, 3])(
  'whatever is sent, approved, switched or cut short, the phone ends up equal to the roster: %d',
  async (seed) => {
    const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await fc.assert(fc.asyncProperty(scripts, run), { seed, numRuns: 1, endOnFailure: true });
    expect(logged.mock.calls.filter(([error]) => error.message !== 'The phone died')).toEqual([]);
  },
);
