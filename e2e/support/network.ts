import type { BrowserContext, Page } from '@playwright/test';

const FLAG = 'test-offline';
export const isApi = (url: URL) => !url.pathname.startsWith('/app/');

/** Lets a context lose its network while `/app/` stays reachable, as an installed app's code does. */
export async function makeCuttable(context: BrowserContext) {
  await context.addInitScript(flag => {
    const isOffline = () => sessionStorage.getItem(flag) !== null;
    Object.defineProperty(navigator, 'onLine', { get: () => !isOffline() });
    window.WebSocket = class extends WebSocket {
      constructor(...args) {
        super(...args);
        window.addEventListener('offline', () => this.close());
        if (isOffline()) {
          this.close();
        }
      }
    };
  }, FLAG);
}

async function report(page: Page, state: 'online' | 'offline') {
  await page.evaluate(
    ([flag, event]) => {
      sessionStorage[event === 'offline' ? 'setItem' : 'removeItem'](flag, '');
      window.dispatchEvent(new Event(event));
    },
    [FLAG, state],
  );
}

export async function goOffline(page: Page) {
  await page.route(isApi, route => route.abort('internetdisconnected'));
  await report(page, 'offline');
}

export async function goOnline(page: Page) {
  await page.unroute(isApi);
  await report(page, 'online');
}
