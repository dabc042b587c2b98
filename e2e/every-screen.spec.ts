import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';

import { startServerProcess } from '../test-support/server-process';
import { expect, test } from './support/fixtures';
import { prepareTour } from './support/tour';

// SCREENSHOTS=folder keeps a picture of each screen; LOOK=zh-HK,dark chooses how they look.
const { SCREENSHOTS, LOOK = 'en-HK,light' } = process.env;
const [locale, colorScheme] = LOOK.split(',');

/** As a phone's largest text does: the words grow, and the spacing does not. */
function doubleText() {
  const sizes = [
    ...document.querySelectorAll('[dir=auto], input, textarea'),
  ].map(element => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return [element, parseFloat(fontSize), parseFloat(lineHeight)];
  });
  for (const [{ style }, fontSize, lineHeight] of sizes) {
    style.setProperty('font-size', `${fontSize * 2}px`, 'important');
    style.setProperty('line-height', `${lineHeight * 2}px`, 'important');
  }
}

/** Words that run off the side of the screen, unless they are in a row that scrolls sideways. */
function findClipped() {
  const scrollsSideways = element =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' ||
      scrollsSideways(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      element =>
        element.checkVisibility({ visibilityProperty: true }) &&
        !scrollsSideways(element),
    )
    .filter(element => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map(element => element.textContent);
}

function findSmallTargets() {
  return [
    ...document.querySelectorAll(
      'button, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]',
    ),
  ]
    .filter(element => element.checkVisibility({ visibilityProperty: true }))
    .filter(element => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map(element => element.ariaLabel ?? element.textContent);
}

test('every screen passes axe, has 44-point targets, and clips nothing at 320 points with doubled text', async ({
  open,
}) => {
  test.setTimeout(900_000);
  const server = await startServerProcess();
  const pages = new Map();
  try {
    for (const { name, person, path } of await prepareTour(server)) {
      const page =
        pages.get(person) ??
        (await open(person, '', {
          origin: server.origin(),
          locale,
          colorScheme,
          reducedMotion: 'reduce',
        }));
      pages.set(person, page);
      await page.setViewportSize({ width: 390, height: 844 });
      await page.goto(`./${path}`);
      await expect(page.getByRole('heading').first()).toBeVisible();
      await expect(
        page.locator(
          '[aria-busy=true]:visible, [aria-label][role=progressbar]:not([aria-valuenow]):visible',
        ),
      ).toHaveCount(0);
      expect.soft(decodeURI(page.url()), name).toContain(path.split('?')[0]);
      const picture = suffix =>
        SCREENSHOTS &&
        page.screenshot({ path: join(SCREENSHOTS, `${name}${suffix}.png`) });
      await picture('');

      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .analyze();
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          serious.map(
            ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`,
          ),
          name,
        )
        .toEqual([]);
      expect.soft(await page.evaluate(findSmallTargets), name).toEqual([]);

      await page.setViewportSize({ width: 320, height: 640 });
      await page.evaluate(doubleText);
      await expect
        .configure({ soft: true })
        .poll(() => page.evaluate(findClipped), {
          message: name,
          timeout: 3000,
        })
        .toEqual([]);
      await picture('-large');
    }
  } finally {
    await server.remove();
  }
});
