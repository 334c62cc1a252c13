// Every other test runs on Node or in a browser, so only lint can catch what would fail on a phone's engine.
import { ESLint } from 'eslint';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

const eslint = new ESLint({ cwd: fileURLToPath(new URL('../..', import.meta.url)) });

const MISSING_FROM_HERMES = [
  'days.toSorted()',
  'roster?.days?.toSorted(byDate)',
  'Object.groupBy(days, monthOf)',
  'Map.groupBy(days, monthOf)',
  'Array.fromAsync(pages)',
  'Iterator.from(days)',
  'months.values().map(total)',
  'months?.keys().toArray()',
  'text.matchAll(/a/g).some(isLong)',
  'new Intl.RelativeTimeFormat()',
  'Temporal.Now.instant()',
];

const IN_HERMES = [
  '[...days].sort()',
  'days.findLast(isDuty)',
  'groupBy(days, monthOf)',
  'Object.values(months).map(total)',
  '[...months.values()].map(total)',
];

async function refusedIn(filePath: string, expressions: string[], reason: RegExp) {
  const [result] = await eslint.lintText(expressions.map((code) => `use(${code});`).join('\n'), { filePath });
  return result!.messages.filter(({ message }) => reason.test(message)).map(({ line }) => expressions[line - 1]);
}

test.each([
  ['core/src/sample.ts', MISSING_FROM_HERMES],
  ['mobile/components/Sample.tsx', MISSING_FROM_HERMES],
  ['mobile/services/sample.web.ts', []],
  ['server/src/sample.ts', []],
])('lint holds %s to the built-ins of the engines that run it', async (path, refused) => {
  expect(await refusedIn(path, [...MISSING_FROM_HERMES, ...IN_HERMES], /Hermes lacks/)).toEqual(refused);
});

test("a screen cannot use React Native's own Modal or KeyboardAvoidingView", async () => {
  const elements = ['<Modal />', '<KeyboardAvoidingView />'];
  expect(await refusedIn('mobile/components/Sample.tsx', elements, /is forbidden/)).toEqual(elements);
});

test("the rules for Hermes leave the ban on the device's zone in force", async () => {
  expect(await refusedIn('core/src/sample.ts', ['now.getHours()'], /device's zone/)).toEqual(['now.getHours()']);
});
