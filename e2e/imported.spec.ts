// Irregular roster files, from the real command to the screen and back. This server runs on the real clock.
import { addDays, jstDate } from '@crewsched/core';
import { expect, test } from '@playwright/test';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { commandAt } from '../server/test/support/command';
import { CODES, PASSWORD, button, createStorage, ok } from './support';
import { activate, approveWith } from './support/steps';

const command = commandAt(fileURLToPath(new URL('../dist/crewsched.js', import.meta.url)));

const FILES = [
  {
    name: 'two-duties.csv',
    reads:
      /Report 05:30.*CS011.*CS014.*Rest 12 h 40 min.*Report 22:35.*00:05\s\+1 JST.*07:05\s\+1 JST.*Release 07:35\s\+1 JSTStay in Bangkok/,
    report: ['22:35', '21:50'],
    lead: /^Report 45 min earlier on \w+ \d+ \(duty 2\): 21:50 JST at HND$/,
  },
  {
    name: 'call-out.csv',
    reads: /06:00 HND2h3008:30HSBReport 10:00CS251.*CS256.*Release 15:55/,
    report: ['10:00', '09:15'],
    lead: /^Report 45 min earlier on \w+ \d+: 09:15 JST at HND$/,
  },
];

for (const { name, reads, report, lead } of FILES) {
  test(`under crewsched serve, ${name} imports, reads correctly, and is changed and approved`, async ({ page }) => {
    const storage = await createStorage();
    const server = await command.serve(storage);
    const date = addDays(jstDate(Date.now()), 2);
    const original = readFileSync(new URL(`../server/test/office/rosters/irregular/${name}`, import.meta.url), 'utf8');
    function importText(text: string) {
      const file = join(storage.dataDir, name);
      writeFileSync(file, text.replaceAll('2027-02-10', date));
      const { status, stderr } = command.run(['import', file, '--url', server.url]);
      expect(status, stderr).toBe(0);
    }
    try {
      const [accountId] = /C\d{4}/.exec(original)!;
      await ok(server.office.put('/codes', CODES));
      await server.putCrew(accountId);
      importText(original);
      await page.goto(server.url);
      await activate(page, accountId, await server.issueCode(accountId));
      const cards = page.getByTestId(`day-${date}`);
      await expect(cards).toContainText(reads);

      importText(original.replace(report[0], report[1]));
      await cards.getByText(/^Change pending/).click();
      await expect(page.getByTestId('lead')).toHaveText(lead);
      await approveWith(page, PASSWORD);
      await button(page, 'View schedule').click();
      await expect(cards).toContainText(`Report ${report[1]}`);
      await expect(cards).not.toContainText(/Change pending|Updated/);
    } finally {
      await server.stop();
      await storage.remove();
    }
  });
}
