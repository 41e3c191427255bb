import { test as base, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import path from 'node:path';

// The package's index loads React Native, which Node cannot parse.
import { createI18n, type Language } from '../../libs/mobile/core/src/i18n/i18n';
import { AccountApi } from './accountApi';
import { captureVariants } from './captureScreen';
import { DevApi, type AccountOptions, type TestAccount } from './devApi';
import { Device } from './device';
import { REPOSITORY_DIRECTORY } from './settings';
import { choosePin, submitSignIn } from './signIn';

export interface TestOptions {
  language: Language;
  accountOptions: AccountOptions;
}

interface Fixtures {
  /** Looks up the app's own strings in `language`. */
  t: TFunction;
  devApi: DevApi;
  /** A verified account that belongs to this test alone. */
  account: TestAccount;
  api: AccountApi;
  device: Device;
  /** Signs `account` in through the UI, from Welcome to Home. */
  signIn: () => Promise<void>;
  /** Moves the server's and the phone's clocks. The test needs the tag `@clock`. */
  advanceClocks: (seconds: number) => Promise<void>;
  captureScreen: (name: string, targetPage?: Page) => Promise<void>;
}

const LOCALES = { en: 'en-GB', fr: 'fr-FR' } satisfies Record<Language, string>;

export const test = base.extend<TestOptions & Fixtures>({
  language: ['en', { option: true }],
  accountOptions: [{}, { option: true }],
  locale: ({ language }, use) => use(LOCALES[language]),
  t: ({ language }, use) => use(createI18n(language).t),
  devApi: ({ request }, use) => use(new DevApi(request)),
  api: ({ request, account }, use) => use(new AccountApi(request, account)),
  device: ({ page }, use) => use(new Device(page)),

  context: async ({ context }, use) => {
    const pageErrors: string[] = [];
    context.on('weberror', (event) => pageErrors.push(event.error().stack || `${event.error()}`));
    await use(context);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },

  page: async ({ page }, use) => {
    await page.goto('/');
    await new Device(page).waitForApp();
    await use(page);
  },

  account: async ({ devApi, accountOptions, language }, use) => {
    await use(await devApi.createAccount({ ...accountOptions, language }));
  },

  signIn: async ({ page, t, account }, use) => {
    await use(async () => {
      await submitSignIn(page, t, account);
      await choosePin(page, t);
    });
  },

  advanceClocks: async ({ devApi, device }, use, { project }) => {
    if (project.name !== 'clock') {
      throw new Error('advanceClocks affects concurrent tests: tag this test "@clock".');
    }
    let offsetSeconds = 0;
    await use(async (seconds) => {
      offsetSeconds += seconds;
      await devApi.setClockOffset(offsetSeconds);
      await device.advanceClock(seconds);
      // The jump fires no timer, and screens also read the clock on return to the foreground.
      await device.suspendApp(0);
    });
    await devApi.setClockOffset(0);
  },

  captureScreen: async ({ page, language }, use, { file }) => {
    const directory = path.join(REPOSITORY_DIRECTORY, 'screenshots', path.parse(file).name);
    await use((name, targetPage = page) =>
      captureVariants(targetPage, path.join(directory, `${name}.${language}`)),
    );
  },
});
