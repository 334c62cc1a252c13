import { exportMonth } from '@/components/calendar/exportMonth';
import { i18n } from '@/lib/i18n';
import { writeRow } from '@/services/disk';
import { shareText } from '@/services/files/shareText';
import { change, off, trip } from '../../core/test/builders';
import { CODES, PLACES } from '../../core/test/irregular/world';

jest.mock('@/services/files/shareText', () => ({ shareText: jest.fn() }));

const [OUT, BACK] = trip(27);
const me = { baseAirport: 'HND', formerBases: [], publishedRanges: [{ from: '2027-02-01', to: '2027-03-31' }] };

/** Each event's key, and whether it is cancelled. */
async function exported(userId: string, month: string, months: object, changes: object[] = []) {
  await exportMonth(i18n.t, { me, codes: CODES, places: PLACES, changes, months } as any, userId, month);
  const events = jest.mocked(shareText).mock.lastCall![2].split('BEGIN:VEVENT').slice(1);
  return events.map((event) => /UID:(.+)-C\d@/.exec(event)![1] + (event.includes('CANCELLED') ? ' cancelled' : ''));
}

test("a stay across a month's end is in both files, and a month that is not loaded never cancels it", async () => {
  const both = { '2027-02': [OUT], '2027-03': [BACK] };
  expect(await exported('C1', '2027-02', both)).toEqual(['2027-02-27', '2027-02-27.stay']);
  expect(await exported('C1', '2027-03', both)).toEqual(['2027-02-27.stay', '2027-03-01']);
  expect(await exported('C1', '2027-02', { '2027-02': [OUT] })).toEqual(['2027-02-27']);
  expect(await exported('C1', '2027-03', { '2027-03': [BACK] })).toEqual(['2027-03-01']);
  expect(await exported('C1', '2027-03', { '2027-02': [], '2027-03': [] })).toEqual([
    '2027-02-27.stay cancelled',
    '2027-03-01 cancelled',
  ]);
});

test('what an earlier release exported, or a change took away, goes out as cancelled', async () => {
  await writeRow('exports/C2/2027-02', { eventIds: ['2027-02-03.2-C2@crewsched'], sequence: 1 });
  const approved = change(trip(10), [off(10)], { status: 'APPROVED' });
  expect(await exported('C2', '2027-02', { '2027-02': [off(10)] }, [approved])).toEqual([
    '2027-02-03.2 cancelled',
    '2027-02-10.stay cancelled',
    '2027-02-12 cancelled',
    '2027-02-10',
  ]);
});
