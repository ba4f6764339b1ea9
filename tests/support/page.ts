import type { Page } from 'playwright-core';

/** What a member does on any screen. */

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export const press = (page: Page, name: string | RegExp) => button(page, name).click();

export const confirm = (page: Page, name: string) =>
  page.getByRole('alertdialog').getByRole('button', { name }).click();

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const exactly = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const see = (page: Page, text: string | RegExp) => exactly(page, text).waitFor();

export const headingShows = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true }).waitFor();
