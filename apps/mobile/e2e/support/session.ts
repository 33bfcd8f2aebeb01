import type { Page } from '@playwright/test';

import type { Account } from './api';

/** Stores the account's session on the device. It takes effect at the next `page.goto`. */
export async function signInAs(page: Page, { user, token }: Account) {
  // An empty page on the app's origin gives access to its storage without starting the app.
  await page.route('/empty', (route) => route.fulfill({ contentType: 'text/html' }), { times: 1 });
  await page.goto('/empty');
  await page.evaluate(
    (entries) => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    },
    { session: JSON.stringify({ state: { user } }), devSessionToken: token },
  );
}
