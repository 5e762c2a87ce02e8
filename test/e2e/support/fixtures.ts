import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from './AppDriver';

export { expect };

export const test = baseTest.extend<{
  signedOutApp: AppDriver;
  app: AppDriver;
  secondApp: AppDriver;
}>({
  async signedOutApp({ page }, provideFixture) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provideFixture(new AppDriver(page));
    expect(pageErrors).toEqual([]);
  },
  /** On Home, signed in to a new account that has a subscription. */
  async app({ signedOutApp }, provideFixture) {
    await signedOutApp.signIn();
    await provideFixture(signedOutApp);
  },
  /** The same user's second device, not yet signed in. */
  async secondApp({ browser, signedOutApp }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(new AppDriver(await context.newPage(), signedOutApp.email));
    await context.close();
  },
});
