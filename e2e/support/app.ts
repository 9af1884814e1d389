import type { Page } from '@playwright/test';

import type { TestUser } from './server';

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Opens the preview on the Garden tab, signed in as `user`. */
export async function openApp(page: Page, user: TestUser) {
  const session = JSON.stringify({ token: user.token, userId: user.id });
  await page.addInitScript((value) => localStorage.setItem('auth-session', value), session);
  await page.goto('/');
  await getTab(page, 'Garden').waitFor();
}

export async function runDevAction(page: Page, name: string) {
  await pressButton(page, 'Dev menu');
  await page.getByRole('button', { name }).click();
}
