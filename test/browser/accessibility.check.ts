import assert from 'node:assert/strict';
import { test } from 'node:test';

import axe from 'axe-core';

import { openApp } from './app';
import { tour } from './tour';

const FADE_MS = 450;

/** Text that sticks out of the window, and targets too small for a thumb. */
const LAYOUT_FAULTS = `[...document.querySelectorAll('[dir=auto], [role=button], [role=radio], [role=tab], [role=checkbox], input')].flatMap((element) => {
  const box = element.getBoundingClientRect();
  const scrollsSideways = (node) => node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  if (!element.checkVisibility() || box.width === 0) return [];
  const isCut = box.right > innerWidth + 1 && !scrollsSideways(element.parentElement);
  const isSmall = !element.matches('[dir=auto]:not(input)') && Math.min(box.width, box.height) < 47.5;
  return isCut || isSmall ? [(isCut ? 'cut off: ' : 'small: ') + (element.innerText || element.ariaLabel)] : [];
})`;

for (const options of [
  { dark: false, language: 'tr', width: 320, height: 640 },
  { dark: true, language: 'en' },
]) {
  test(`every screen passes axe and asks no other origin, with ${JSON.stringify(options)}`, async (context) => {
    const app = await openApp({ ...options, onboard: false, car: 'golf', speed: 3 });
    context.after(app.close);
    await app.page.evaluate(axe.source);
    const faults = [];
    await tour(app, async (name) => {
      await app.page.waitForTimeout(FADE_MS);
      const { violations }: any = await app.page.evaluate('axe.run()');
      faults.push(
        ...violations.flatMap(({ id, nodes }) =>
          nodes.map(
            ({ html }) =>
              `${name}: ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
          ),
        ),
      );
      faults.push(
        ...((await app.page.evaluate(LAYOUT_FAULTS)) as any).map((fault) => `${name}: ${fault}`),
      );
    });
    assert.deepEqual(faults, []);
    assert.deepEqual(app.errors, []);
    assert.ok(app.requests.length > 5);
    assert.deepEqual(
      app.requests.filter(
        (url) => !url.replace('blob:', '').startsWith(app.server.url) && !url.startsWith('data:'),
      ),
      [],
    );
  });
}
