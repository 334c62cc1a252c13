import type { Page } from '@playwright/test';
import { PASSWORD, button } from '.';

export async function activate(page: Page, accountId: string, code: string) {
  await page.getByLabel('Account ID').fill(accountId);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Activation code').fill(code);
  await button(page, 'Activate').click();
}

export async function approveWith(page: Page, password: string) {
  await button(page, 'Approve').click();
  await page.getByLabel('Crew-system password').fill(password);
  await button(page, 'Confirm').click();
}

/** Airplane mode, once the app has kept its own files. Needs `serviceWorkers: 'allow'`. */
export async function goOffline(page: Page) {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.context().setOffline(true);
}

export async function signOut(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await page.getByLabel('Account ID').waitFor();
}

export const storedText = (page: Page) =>
  page.evaluate(() => JSON.stringify([localStorage, sessionStorage, document.cookie]));
