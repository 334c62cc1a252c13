import { expect, test } from 'vitest';
import { isLoopback, isPrivateUrl } from '../src';

test.each(['localhost', '127.0.0.1', '127.8.9.10', '::1', '[::1]'])('%s is loopback', (hostname) => {
  expect(isLoopback(hostname)).toBe(true);
});

test.each(['', '0.0.0.0', '10.0.0.1', 'localhost.example.com', '127.0.0.1.example.com', '[::1', '::'])(
  '"%s" is not loopback',
  (hostname) => {
    expect(isLoopback(hostname)).toBe(false);
  },
);

test.each([
  ['https://crew.example.com', true],
  ['http://localhost:8080/api', true],
  ['http://[::1]:8080', true],
  ['http://crew.example.com', false],
  ['http://localhost@crew.example.com', false],
  ['ftp://localhost', false],
])('%s is private: %s', (url, isPrivate) => {
  expect(isPrivateUrl(new URL(url))).toBe(isPrivate);
});
