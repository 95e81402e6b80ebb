import { expect, test, type Page } from '@playwright/test';
import axe from 'axe-core';

export const LAYOUTS = {
  tablet: { width: 1024, height: 768, text: '100%' },
  landscape: { width: 844, height: 390, text: '100%' },
  largeText: { width: 320, height: 568, text: '200%' },
  phone: { width: 390, height: 844, text: '100%' },
};

/** Resolves once the app has laid itself out again and nothing is fading or sliding. */
export async function setLayout(page: Page, { width, height, text }: typeof LAYOUTS.phone) {
  await page.evaluate((size) => document.documentElement.style.setProperty('font-size', size), text);
  await page.setViewportSize({ width, height });
  await page.evaluate(async () => {
    for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
    const ending = document.getAnimations().filter(({ effect }) => effect.getTiming().iterations !== Infinity);
    await Promise.allSettled(ending.map(({ finished }) => finished));
  });
}

async function seriousFaults(page: Page) {
  // The content security policy refuses a script tag.
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  // The only frame is the report's preview, which runs no script.
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run({ iframes: false, resultTypes: ['violations'] })`,
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Text and controls that pass a side of the screen, other than in a row made to scroll sideways. */
function overflowing(page: Page) {
  return page.evaluate(() => {
    const scrollsSideways = (element: Element | null) =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const outside = [...document.querySelectorAll('.words, [role], input, textarea, img, iframe')].filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      // The viewer keeps the next photo waiting beside the screen.
      const waiting = element.matches('[aria-hidden=true] img');
      const showing = !waiting && element.checkVisibility({ visibilityProperty: true });
      return showing && (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement);
    });
    if (document.documentElement.scrollWidth > innerWidth) outside.push(document.documentElement);
    return outside.map((element) => `${element.tagName} ${element.ariaLabel ?? element.textContent.slice(0, 60)}`);
  });
}

/** Checks what is showing in each layout, leaves a picture of each in the test's folder, and ends on the phone's. */
export async function expectAccessible(page: Page, screen: string) {
  for (const [name, layout] of Object.entries(LAYOUTS)) {
    await setLayout(page, layout);
    await expect
      .configure({ soft: true })
      .poll(() => overflowing(page), `${screen}, ${name}: overflow`)
      .toEqual([]);
    expect.soft(await seriousFaults(page), `${screen}, ${name}: axe`).toEqual([]);
    await page.screenshot({ path: test.info().outputPath(`${name}-${screen}.png`) });
  }
}
