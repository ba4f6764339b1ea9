import type { Page } from 'playwright-core';

import { DEFAULT_DATE, openApp, type PhoneOptions } from './app';
import { puppetCamera } from './figure-camera';
import { historyBefore } from './history';
import { ceremony, openProgress, withSquatsLeft } from './ladder';
import { headingShows, openTab, press } from './page';
import { allowScreenTime, chooseInPicker, openBlockedApps, pickApps, TWO_APPS } from './shield';
import { doSquats } from './workout';

const SETTINGS = [
  'Program',
  'About you',
  'Exercises',
  'Reminder',
  'Sound',
  'Export',
  'Privacy',
  'About and help',
];

export type Visit = (screen: string, page: Page) => Promise<unknown>;

/** A new member, from Welcome to the first look at each tab. */
export async function tourAsNewcomer(visit: Visit, options: PhoneOptions = {}) {
  const { page, signIn, close } = await openApp({ ...options, signedIn: false });
  const see = (screen: string) => visit(screen, page);
  try {
    await page.getByLabel('E-mail address').waitFor();
    await see('welcome');
    await signIn();

    await press(page, 'Continue');
    await page.getByRole('alert').waitFor();
    await see('onboarding-about');
    await page.getByLabel('Age', { exact: true }).fill('30');
    await press(page, 'Continue');
    await page.getByText('Step 2 of 4').waitFor();
    await see('onboarding-camera');
    await press(page, 'Try three squats');
    await page.getByRole('button', { name: 'Skip', exact: true }).waitFor();
    await see('workout-trial');
    await press(page, 'Skip');
    await page.getByRole('button', { name: /^(Not now|Continue)$/ }).click();
    await page.getByText('Step 3 of 4').waitFor();
    await see('onboarding-screen-time');
    await allowScreenTime(page);
    await press(page, 'Pick apps');
    await see('picker');
    await chooseInPicker(page, TWO_APPS);
    await see('onboarding-apps');
    await press(page, 'Create my program');

    await headingShows(page, "Today's mission");
    await see('home-new');
    await openTab(page, 'Progress');
    await page.getByText('Your first mission is waiting').first().waitFor();
    await see('progress-new');
  } finally {
    await close();
  }
}

/** A member three weeks in, through every other screen, and a last few squats that earn a promotion. */
export async function tourAsMember(visit: Visit, options: PhoneOptions = {}) {
  const history = withSquatsLeft(historyBefore(DEFAULT_DATE, 'CCCMCCCCCCJCCCCCCCCCCCCCC'), DEFAULT_DATE, 2);
  const { page, close } = await openApp({ ...options, history });
  const see = (screen: string) => visit(screen, page);
  const open = async (screen: string, button: string | RegExp, title: string) => {
    await page.getByRole('button', { name: button }).click();
    await headingShows(page, title);
    await see(screen);
    await press(page, 'Back');
  };
  const ask = async (screen: string, button: string) => {
    await press(page, button);
    await page.getByRole('alertdialog').waitFor();
    await see(screen);
    await press(page, 'Cancel');
  };
  const sheet = async (screen: string, button: RegExp) => {
    await page.getByRole('button', { name: button }).first().click();
    await page.getByRole('button', { name: 'Close' }).waitFor();
    await see(screen);
    await press(page, 'Close');
  };
  try {
    await pickApps(page);
    await see('home');
    await ask('joker', 'Use joker');
    await sheet('demonstration', /^How to do it/);
    await open('extra', /^Extra session/, 'Extra session');
    await openBlockedApps(page);
    await see('blocked-apps');
    await press(page, 'Back');

    await openProgress(page, 'Ranks');
    await see('progress-ranks');
    await sheet('rank', /^Captain/);
    await openProgress(page, 'Badges');
    await see('progress-badges');
    await sheet('badge', /^30-day streak/);
    await openProgress(page, 'Exercises');
    await see('progress-exercises');
    await open('exercise', /^Squats \d+ reps$/, 'Squats');
    await openProgress(page, 'History');
    await page.getByRole('img', { name: /^Chart/ }).waitFor();
    await see('progress-history');
    await sheet('day', /March: Done/);
    await open('ledger', /^XP ledger/, 'XP ledger');
    await openTab(page, 'Challenges');
    await see('challenges');
    await openTab(page, 'Profile');
    await see('profile');
    for (const title of SETTINGS) await open(title, new RegExp(`^${title}\\b`), title);
    await press(page, /^Account/);
    await headingShows(page, 'Account');
    await see('account');
    await ask('delete-account', 'Delete account');
    await press(page, 'Back');
    await page.getByRole('button', { name: 'Free plan' }).click();
    await page.getByRole('button', { name: 'Buy', exact: true }).waitFor();
    await see('paywall');
    await press(page, 'Back');

    await openTab(page, 'Home');
    const puppet = await puppetCamera(page);
    await press(page, 'Resume');
    await puppet.held(true);
    await see('workout-setup');
    await doSquats(page, puppet, 1);
    await puppet.pose('squat', 0.45);
    await see('workout');
    await press(page, 'Pause');
    await see('workout-paused');
    await press(page, 'Resume');
    await puppet.held(true);
    await doSquats(page, puppet, 1);
    await ceremony(page).getByRole('button', { name: 'Continue' }).waitFor();
    await see('promotion');
    await press(page, 'Continue');
    await ceremony(page).waitFor({ state: 'hidden' });
    await see('complete');
    await press(page, 'Done');
    await headingShows(page, "Today's mission");
    await see('home-unlocked');
  } finally {
    await close();
  }
}
