import { splitAtLinks } from '@/lib/links';

test.each([
  ['See https://a.example/x.', ['https://a.example/x']],
  ['詳細はhttps://a.example/x?y=1&z=2をご覧ください。', ['https://a.example/x?y=1&z=2']],
  ['(https://a.example/x), or HTTPS://b.example/T_(2)!', ['https://a.example/x', 'HTTPS://b.example/T_(2)']],
  ['<https://a.example>\n"https://b.example"', ['https://a.example', 'https://b.example']],
  ['http://a.example javascript:alert(1) https:// https://... https://[', []],
])('%s', (text, links) => {
  const parts = splitAtLinks(text);
  expect(parts.filter(({ isLink }) => isLink).map((part) => part.text)).toEqual(links);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
