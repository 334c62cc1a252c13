import { waitFor } from '@testing-library/react-native';
import { approveChange } from '@/services/approval';
import { vibrateFor } from '@/services/haptics';
import { followOpenAttempts } from '@/services/openAttempts';
import { signOut } from '@/services/session/account';
import { PASSWORD, activateAs, currentSession, flyingDay, inDays, newCrew, syncAndSave } from './support';

jest.mock('@/services/haptics', () => ({ vibrateFor: jest.fn() }));

const PATIENTLY = { timeout: 30_000 };
const vibrations = () => jest.mocked(vibrateFor).mock.calls.flat();

async function pendingChange() {
  const { crew, desk } = await newCrew();
  await desk.send([flyingDay(inDays(2))]);
  const { changeId } = await desk.send([flyingDay(inDays(2), '08:30')]);
  await activateAs(crew);
  await syncAndSave();
  return { crew, changeId };
}

afterEach(async () => {
  await signOut();
  jest.mocked(vibrateFor).mockClear();
});

test('a refusal and a success each vibrate once, in their own way', async () => {
  const { changeId } = await pendingChange();
  const stop = followOpenAttempts(currentSession());
  await approveChange(currentSession(), changeId, 'wrong');
  await approveChange(currentSession(), changeId, PASSWORD);
  await syncAndSave();
  stop();
  expect(vibrations()).toEqual(['failure', 'success']);
});

test('an attempt that was open at sign-out is closed by the next session', async () => {
  const { crew, changeId } = await pendingChange();
  const line = jest.spyOn(globalThis, 'fetch').mockRejectedValueOnce(new Error('The line went'));
  await approveChange(currentSession(), changeId, PASSWORD);
  const stillOnItsWay = JSON.parse(line.mock.calls[0]?.[1]?.body as string);
  line.mockRestore();
  await signOut();

  await activateAs(crew);
  const stop = followOpenAttempts(currentSession());
  await waitFor(() => expect(currentSession().lockout.getState().outcomes[changeId]?.kind).toBe('failed'), PATIENTLY);
  stop();
  expect((await crew.post(`/changes/${changeId}/approve`, stillOnItsWay)).status).toBe(410);
});

test('an attempt on a change that the server has lost is not asked about for ever', async () => {
  await pendingChange();
  const session = currentSession();
  await approveChange(session, 'CHG-LOST', PASSWORD);
  expect(session.lockout.getState().open).toHaveLength(1);
  const stop = followOpenAttempts(session);
  await waitFor(() => expect(session.lockout.getState().open).toEqual([]), PATIENTLY);
  stop();
});
