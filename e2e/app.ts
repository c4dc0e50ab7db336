import { expect, test as base } from '@playwright/test';
import { Driver } from '../testing/driver';

/** Every test gets the app, and fails on any error that the page reports. */
export const test = base.extend({
  app: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await use(new Driver(page));
    expect(errors).toEqual([]);
  },
});

export { expect };
