// Random histories on both sides of a real backup. No coming duty may alter unannounced, and no other may be marked.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { changeCovers, contentDiffers } from '@crewsched/core';
import fc from 'fast-check';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { heldRecovery, needsPassword } from '@/services/queries/recovery';
import { restoreFirstScreen } from '@/services/queries/restore';
import { documentKey } from '@/services/queries/roster';
import { syncWithPassword } from '@/services/queries/sync';
import { createSession } from '@/services/session/session';
import { PASSWORD, clientsFor, dayOff, flyingDay, inDays, ok, rosterDesk, syncAndSave } from './support';

let mockOrigin: string;
jest.mock('@/lib/apiUrl', () => ({ apiUrl: (path) => `${mockOrigin}/api${path}` }));

const DATES = [3, 4, 45, 100].map(inDays);
const VARIANTS = [
  () => [],
  (date) => [dayOff(date)],
  (date) => [flyingDay(date)],
  (date) => [flyingDay(date, '06:00')],
];

const sends = (minLength: number) =>
  fc.array(fc.record({ date: fc.constantFrom(...DATES), variant: fc.nat(3), approve: fc.boolean() }), {
    minLength,
    maxLength: minLength + 3,
  });
const histories = fc.record({
  backedUp: sends(1),
  lost: sends(5),
  resentFirst: fc.subarray(DATES),
  writesBeforeCrash: fc.nat(4),
});

test('a restore and a resend alter no coming duty silently, even if a save is cut short', async () => {
  const child = fork(require.resolve('./support/restorableServer.mts'), { execArgv: ['--import', 'tsx'] });
  const tell = (order: string) => (child.send(order), once(child, 'message'));
  const write = jest.mocked(AsyncStorage.setItem).getMockImplementation()!;
  jest.spyOn(console, 'error').mockImplementation((error) => expect(error.message).toBe('The phone died'));
  const marksMet = new Set();

  async function run({ backedUp, lost, resentFirst, writesBeforeCrash }) {
    const server = clientsFor(mockOrigin);
    const crew = await server.addCrew();
    const desk = rosterDesk(server.office, crew);
    const wanted = new Map();
    async function send({ date, variant = wanted.get(date), approve = false }) {
      wanted.set(date, variant);
      const { changeId } = await desk.send(VARIANTS[variant](date), { from: date, to: date });
      if (changeId && approve) await ok(desk.approve(changeId));
    }
    const truthOn = async (date) => ({
      approved: await desk.schedule({ from: date, to: date }),
      asked: await desk.lastSent({ from: date, to: date }),
    });
    async function launch() {
      const launched = createSession({ token: crew.token, userId: crew.id }, () => undefined);
      await restoreFirstScreen(launched);
      return launched;
    }

    for (const step of backedUp) await send(step);
    await tell('back up');
    for (const step of lost) await send(step);
    let session = await launch();
    await syncAndSave(session);
    const known = new Map(
      await Promise.all([...wanted.keys()].map(async (date) => [date, await truthOn(date)] as const)),
    );

    async function crashDuring(act: () => Promise<unknown>) {
      let writesLeft = writesBeforeCrash;
      jest
        .mocked(AsyncStorage.setItem)
        .mockImplementation((...row) =>
          writesLeft-- > 0 ? write(...row) : Promise.reject(new Error('The phone died')),
        );
      await act();
      await syncAndSave(session);
      await session.dispose();
      jest.mocked(AsyncStorage.setItem).mockImplementation(write);
      session = await launch();
      await syncAndSave(session);
    }

    async function checkMarks() {
      const held = (name) => session.cache.getQueryData<any>(documentKey(name));
      for (const [date, before] of known) {
        const now = await truthOn(date);
        const isPublished = held('me').publishedRanges.some(({ from, to }) => from <= date && date <= to);
        const isPending = held('changes').some((change) => change.status === 'PENDING' && changeCovers(change, date));
        const marks = {
          doubt: date in heldRecovery(session).doubts,
          updated: Boolean(held('lastSeen')?.[date]),
          isPending,
        };
        expect({ date, ...marks }).toEqual({
          date,
          doubt: !isPublished || contentDiffers(before.asked, now.asked),
          updated: isPublished && contentDiffers(before.approved, now.approved),
          isPending: contentDiffers(now.approved, now.asked),
        });
        marksMet.add(JSON.stringify(marks));
      }
    }

    await tell('restore');
    await syncAndSave(session);
    expect(needsPassword(session)).toBe(true);
    for (const date of resentFirst) if (wanted.has(date)) await send({ date });
    await crashDuring(() => syncWithPassword(session, PASSWORD));
    await checkMarks();
    await crashDuring(async () => {
      for (const date of wanted.keys()) await send({ date });
    });
    await checkMarks();
    expect(heldRecovery(session).doubts).toEqual({});
    await session.dispose();
  }

  try {
    [mockOrigin] = await once(child, 'message');
    await fc.assert(fc.asyncProperty(histories, run), { seed: 15, numRuns: 10, endOnFailure: true });
  } finally {
    child.disconnect();
  }
  expect(marksMet.size).toBeGreaterThanOrEqual(5);
});
