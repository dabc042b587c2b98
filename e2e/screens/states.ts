import { serverMessages } from '@hk-life-q/locales/server';

import { goOffline, goOnline, isApi } from '../support/network';

const LISTS = ['items', 'answers', 'recentAnswers', 'articles'];

async function withoutRows(route) {
  const response = await route.fetch();
  if (!response.headers()['content-type']?.includes('json')) {
    return route.fulfill({ response });
  }
  const json = JSON.parse(await response.text(), (key, value) =>
    LISTS.includes(key) && Array.isArray(value) ? [] : value,
  );
  return route.fulfill({ json: { ...json, nextCursor: null } });
}

/** How the API behaves from now on. */
export const STATES = {
  full: () => {},
  empty: page => page.route(isApi, withoutRows),
  loading: page => page.route(isApi, () => {}),
  failing: (page, language) =>
    page.route(isApi, route =>
      route.fulfill({
        status: 500,
        json: {
          code: 'server_error',
          message: serverMessages.errors[language].server_error,
        },
      }),
    ),
  offline: goOffline,
};

export async function restoreApi(page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await goOnline(page);
}
