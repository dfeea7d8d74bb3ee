import { expect, type Page } from '@playwright/test';

import { SIGN_IN_CODE } from './users';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** Screens below the top of the stack stay in the document, so this keeps only what is visible. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export const goBack = (page: Page) => page.getByLabel(/back$/).filter({ visible: true }).click();

/**
 * Chromium skips the change event of a MediaQueryList whose `matches` is read before the next frame,
 * and react-native-web reads it on every render. Reading a separate list keeps theme changes reliable.
 */
function preserveMediaQueryEvents() {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(matchMedia(query), 'matches', {
      configurable: true,
      get: () => matchMedia(query).matches,
    });
}

export async function requestCode(page: Page, email: string) {
  await page.addInitScript(preserveMediaQueryEvents);
  await page.goto('/');
  await page.getByLabel('Email address').fill(email);
  await getButton(page, 'Send me a code').click();
}

export async function signIn(page: Page, { email }: { email: string }) {
  await requestCode(page, email);
  await page.getByLabel('Six-digit code').fill(SIGN_IN_CODE);
  await expect(page.getByLabel('Six-digit code')).toBeHidden();
}

/** Parallel tests share this address, whose one live code another of them can use up first. */
export async function signInAsSeededMember(page: Page) {
  await expect(() => signIn(page, { email: 'member@avens.test' })).toPass();
}

/** Signs in with an address that has no account, and completes its profile. */
export async function signUp(page: Page, email: string) {
  await signIn(page, { email });
  await page.getByLabel('Name').fill('Maya');
  await page.getByLabel('Birth year').fill('1997');
  await page.getByRole('checkbox').click();
  await getButton(page, 'Continue').click();
}

/** Chooses one option per question, from the first question on. */
export async function answerQuestions(page: Page, labels: string[]) {
  for (const [index, name] of labels.entries()) {
    await expect(getText(page, new RegExp(`^${index + 1} of \\d+$`))).toBeVisible();
    await page.getByRole('radio', { name, exact: true }).click();
  }
}
