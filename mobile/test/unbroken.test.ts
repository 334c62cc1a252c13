import { unbroken } from '@/lib/unbroken';

test.each([
  'Report 2_h earlier on Tue_9: 07:00_JST at HND',
  'Shorter rest before Wed_13_Jan: 2_d_1_h → 15_h_20_min',
  'Pick-up 18:35_−1 FRA_time, report 00:15_+1 local_time at FRA',
  'Note for Thu_11: 2 hotels, 15 minutes apart',
])('a line may end at a space, and not at a _, of "%s"', (marked) => {
  expect(unbroken(marked.replaceAll('_', ' '))).toBe(marked.replaceAll('_', '\u00a0'));
});
