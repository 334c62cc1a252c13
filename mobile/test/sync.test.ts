// Random sends, approvals, restarts and failing saves against the real server. The phone must always end up equal to it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { monthOf, monthRange, monthsIn, withChanges } from '@crewsched/core';
import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';
import { isKnownEmpty } from '@/lib/roster';
import { approveChange } from '@/services/approval';
import { monthQuery } from '@/services/queries/months';
import { restoreFirstScreen } from '@/services/queries/restore';
import { documentKey } from '@/services/queries/roster';
import { syncFromScratch } from '@/services/queries/sync';
import { createSession } from '@/services/session/session';
import { PASSWORD, dayOff, flyingDay, inDays, newCrew, syncAndSave } from './support';

/** Older than the disk keeps, older than a sync brings, recent, and ahead. */
const DATES = [-900, -300, -40, 3, 4, 45, 400].map(inDays);
const MONTHS = [...new Set(DATES.map(monthOf))];
const VARIANTS = [
  () => [],
  (date) => [dayOff(date)],
  (date) => [flyingDay(date)],
  (date) => [flyingDay(date, '07:00')],
];

const date = fc.constantFrom(...DATES);
const step = fc.oneof(
  { weight: 5, arbitrary: fc.record({ send: date, variant: fc.constantFrom(...VARIANTS) }) },
  { weight: 2, arbitrary: fc.record({ look: date }) },
  { weight: 2, arbitrary: fc.record({ writesBeforeCrash: fc.nat(3) }) },
  {
    weight: 4,
    arbitrary: fc.constantFrom({ sync: true }, { sync: true }, { approve: true }, { approve: true }, { whole: true }),
  },
);

test('whatever is cut short, one more sync leaves the phone with what the server has', async () => {
  const write = jest.mocked(AsyncStorage.setItem).getMockImplementation()!;
  jest.spyOn(console, 'error').mockImplementation((error) => expect(error.message).toBe('The phone died'));

  async function run(script: any[]) {
    const { crew, desk } = await newCrew();
    async function launch() {
      const launched = createSession({ token: crew.token, userId: crew.id }, () => undefined);
      await restoreFirstScreen(launched);
      return launched;
    }
    let session = await launch();
    async function read(month: string) {
      const screen = new QueryObserver(session.cache, monthQuery(session, month));
      const leave = screen.subscribe(() => undefined);
      await waitFor(() => expect(screen.getCurrentResult().isSuccess).toBe(true), { interval: 5, timeout: 30_000 });
      leave();
      return screen.getCurrentResult().data!;
    }
    const pending = () =>
      session.cache.getQueryData(documentKey('changes'))?.filter(({ status }) => status === 'PENDING') ?? [];

    for (const { send, variant, look, writesBeforeCrash, sync, approve, whole } of script) {
      if (send) await desk.send(variant(send), { from: send, to: send });
      if (look) await read(monthOf(look));
      if (sync) await syncAndSave(session);
      if (whole) await syncFromScratch(session);
      if (approve && pending()[0]) await approveChange(session, pending()[0].id, PASSWORD);
      if (writesBeforeCrash === undefined) continue;
      let writesLeft = writesBeforeCrash;
      jest
        .mocked(AsyncStorage.setItem)
        .mockImplementation((...row) =>
          writesLeft-- > 0 ? write(...row) : Promise.reject(new Error('The phone died')),
        );
      await syncAndSave(session);
      await session.dispose();
      jest.mocked(AsyncStorage.setItem).mockImplementation(write);
      session = await launch();
      // No month may pass for empty while the disk holds days for it.
      const extent = session.cache.getQueryData(documentKey('extent'));
      const published = session.cache.getQueryData(documentKey('me'))?.publishedRanges ?? [];
      for (const month of published.flatMap(monthsIn).filter((one) => isKnownEmpty(extent, one) && !pending().length)) {
        expect((await session.disk.read(`months/${month}`))?.state.data ?? []).toEqual([]);
      }
    }

    await syncAndSave(session);
    await session.dispose();
    session = await launch();
    for (const month of MONTHS) {
      const days = await read(month);
      expect(days).toEqual(await desk.schedule(monthRange(month)));
      const proposed = withChanges(days, pending()).filter((day) => monthOf(day.date) === month);
      expect(proposed).toEqual(await desk.lastSent(monthRange(month)));
    }
    await session.dispose();
  }

  const scripts = fc.array(step, { minLength: 30, maxLength: 30 });
  await fc.assert(fc.asyncProperty(scripts, run), { seed: 11, numRuns: 12, endOnFailure: true });
});
