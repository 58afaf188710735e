import {test as baseTest, type BrowserContext, expect} from '@playwright/test';
import {Phone} from './Phone';

interface Fixtures {
  /** Opens a freshly installed app, and signs `user` in if one is given. */
  openPhone: (user?: {email: string; password?: string}) => Promise<Phone>;
}

/** Playwright's `test`, with phones. An uncaught error in the app fails the test. */
export const test = baseTest.extend<Fixtures>({
  openPhone: async ({browser}, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: string[] = [];

    await provideFixture(async user => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      phone.page.on('pageerror', error =>
        uncaughtErrors.push(error.stack ?? error.message),
      );
      await phone.openApp();
      if (user) {
        await phone.signIn(user.email, user.password);
      }
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export {expect};
