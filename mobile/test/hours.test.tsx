import { monthOf, monthRange } from '@crewsched/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { signOut } from '@/services/session/account';
import { activateAs, flyingDay, launchApp, newCrew, today } from './support';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PATIENT = { timeout: 60_000 };

afterEach(signOut);

test('Hours counts the roster, shares the statement as a file, and leaves none behind at sign-out', async () => {
  const { crew, desk } = await newCrew();
  await desk.send([flyingDay(today)], monthRange(monthOf(today)));
  await activateAs(crew);
  launchApp('/hours');
  await waitFor(() => expect(screen.getByTestId('hours-FLIGHT')).toHaveTextContent(/At least3:10/), PATIENT);
  expect(screen.getByTestId('statement-DUTY')).toHaveTextContent('5:30Duty');

  fireEvent.press(screen.getByLabelText('Export CSV'));
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), PATIENT);
  const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
  const { disk } = jest.requireMock('expo-file-system');
  expect(options).toEqual({ mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  expect(String(disk.get(uri))).toMatch(/^\uFEFFDate \(JST\),.*\r\nTotal,+3:10,5:30,0:00,0:00\r\n$/s);
  await signOut();
  expect(disk.has(uri)).toBe(false);
});
