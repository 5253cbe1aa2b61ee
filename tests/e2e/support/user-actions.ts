import type { Page } from '@playwright/test';

/** Returns the last match, which is the one in the top sheet or dialog. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function clickButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function clickMenuItem(page: Page, name: string) {
  await page.getByRole('menuitem', { name, exact: true }).click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function clickHeaderBack(page: Page) {
  await page
    .getByLabel(/(^Go|,) back$/)
    .filter({ visible: true })
    .click();
}

/** Ignores the screens below the top one, which stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

/** Starts on the projects list and ends on the new teardown's screen. */
export async function createProject(page: Page, title: string) {
  await clickButton(page, 'New project');
  await fillField(page, 'Title', title);
  await clickButton(page, 'Save');
}

/** Exports the open project and returns the download of its file. */
export async function exportProjectFile(page: Page) {
  await clickButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Share file')
  ]);
  return download;
}
