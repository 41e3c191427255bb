export { expect } from '@playwright/test';
export { AccountApi } from './accountApi';
export type { TestFile } from './devApi';
export { test } from './fixtures';
export { getButton, getExactButton, waitForHeading } from './locators';
export { API_ORIGIN } from './settings';
export { choosePin, enterPin, submitSignIn, TEST_PIN } from './signIn';
