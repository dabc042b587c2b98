import { test as base, expect, type Page } from '@playwright/test';

import { startServerProcess } from '../../test-support/server-process';
import { makeCuttable } from './network';

export { expect };

/** Puts a sign-in where the browser build keeps it. */
async function storeSignIn(page: Page, origin: string, person) {
  const signedIn = {
    accessToken: person.token,
    refreshToken: person.refreshToken,
    user: await person.ok('GET /me'),
  };
  await page.goto(`${origin}/health`);
  await page.evaluate(
    secret =>
      new Promise(resolve => {
        const name = 'hk-life-q-session';
        const opening = indexedDB.open(name);
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('secrets').put(secret, name);
        opening.onsuccess = () => resolve(opening.result.close());
      }),
    JSON.stringify(signedIn),
  );
}

export const test = base.extend({
  /** One real server for each worker. It serves the last `npm run web:build`. */
  server: [
    async ({}, provide) => {
      const server = await startServerProcess();
      await provide(server);
      await server.remove();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /** `open(person, 'inbox')` is that person's own phone; `null` is a guest. An uncaught error fails the test. */
  open: async ({ browser, server }, provide) => {
    const contexts = [];
    const errors = [];
    await provide(
      async (
        person,
        path = '',
        { origin = server.origin(), ...options } = {},
      ) => {
        const context = await browser.newContext({
          baseURL: `${origin}/app/`,
          ...options,
        });
        contexts.push(context);
        context.on('weberror', thrown => errors.push(thrown.error().stack));
        await makeCuttable(context);
        const page = await context.newPage();
        if (person) {
          await storeSignIn(page, origin, person);
        }
        await page.goto(`./${path}`);
        return page;
      },
    );
    await Promise.all(contexts.map(context => context.close()));
    expect(errors).toEqual([]);
  },
});
