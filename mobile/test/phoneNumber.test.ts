import { dialLink } from '@/lib/phoneNumber';

test.each([
  ['+81 92 000 0000', 'tel:+81920000000'],
  ['+1 (212) 555-0142 ext. 4', 'tel:+12125550142'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['(+66) 2 000 0000', 'tel:+6620000000'],
  ['０９２ー０００ー００００（代表）', 'tel:0920000000'],
  ['Front desk 24 h: 03-0000-0000 / 03-0000-0001', 'tel:0300000000'],
  ['03-0000-0000 (24 h)', 'tel:0300000000'],
  ['*#06#', undefined],
  ['Ask the station', undefined],
])('"%s" dials %s', (typed, link) => expect(dialLink(typed)).toBe(link));
