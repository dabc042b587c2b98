import AxeBuilder from '@axe-core/playwright';

import { startServerProcess } from '../test-support/server-process';
import { expect, test } from './support/fixtures';
import { doubleText, SMALL_PHONE, untilSettled } from './support/phone';
import { prepareTour } from './support/tour';
import { withSheets, wordsIn } from './support/tour-sheets';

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

test('every screen and sheet passes axe, has 44-point targets, and clips nothing at 320 points with doubled text', async ({
  open,
}) => {
  test.setTimeout(900_000);
  const server = await startServerProcess();
  const pages = new Map();
  try {
    for (const { name, person, path, reveal } of withSheets(
      await prepareTour(server),
    )) {
      const page =
        pages.get(person) ??
        (await open(person, '', {
          origin: server.origin(),
          reducedMotion: 'reduce',
        }));
      pages.set(person, page);
      await page.setViewportSize({ width: 390, height: 844 });
      await page.goto(`./${path}`);
      await untilSettled(page);
      expect.soft(decodeURI(page.url()), name).toContain(path.split('?')[0]);
      if (reveal) {
        await reveal(page, wordsIn('en'));
        await untilSettled(page);
      }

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

      await page.setViewportSize(SMALL_PHONE);
      await page.evaluate(doubleText);
      await expect
        .configure({ soft: true })
        .poll(() => page.evaluate(findClipped), {
          message: name,
          timeout: 3000,
        })
        .toEqual([]);
    }
  } finally {
    await server.remove();
  }
});
