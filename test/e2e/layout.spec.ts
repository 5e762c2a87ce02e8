// Also saves a screenshot of every screen and state, in test-results/screens/.
import { PHONE_VIEWPORT } from './support/browser';
import { expect, test } from './support/fixtures';
import { SCREEN_FLOWS } from './support/screenFlows';

const DISPLAYS = [
  { name: 'phone', viewport: PHONE_VIEWPORT, colorScheme: 'light', textScale: 1 },
  { name: 'small-dark', viewport: { width: 320, height: 568 }, colorScheme: 'dark', textScale: 1 },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, colorScheme: 'light', textScale: 1 },
  { name: 'large-text', viewport: PHONE_VIEWPORT, colorScheme: 'light', textScale: 2 },
] as const;

/** Runs in the page. A browser has no system font scale, so this scales each text element. */
function scaleText(scale: number) {
  const selector = ':is([dir="auto"], input, textarea):not([data-scaled])';
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    // Text inside a graphic does not scale on a phone either.
    if (element.closest('[role="progressbar"], [role="img"], [data-testid="share-scene"]'))
      continue;
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.dataset.scaled = 'true';
  }
}

/** Runs in the page. */
function findLayoutFaults() {
  const isInSidewaysScroller = (element: Element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInSidewaysScroller(element.parentElement));
  const controlSelector =
    'button, input, [role="checkbox"], [role="radio"], [role="switch"], [role="tab"]';

  const faults = [];
  for (const element of document.querySelectorAll(`${controlSelector}, [dir="auto"]`)) {
    if (!element.checkVisibility() || element.closest('[aria-hidden="true"]')) continue;
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = element.ariaLabel ?? element.textContent;
    if ((left < -1 || right > innerWidth + 1) && !isInSidewaysScroller(element))
      faults.push(`off screen: ${name}`);
    if (element.matches(controlSelector) && Math.min(width, height) < 43.5)
      faults.push(`under 44 points: ${name}`);
  }
  return faults;
}

for (const { name: displayName, viewport, colorScheme, textScale } of DISPLAYS) {
  test.describe(displayName, () => {
    test.use({ viewport, colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const [flowName, visitScreens] of Object.entries(SCREEN_FLOWS)) {
      test(`layout: the ${flowName} screens fit the width and have 44-point targets`, async ({
        signedOutApp: app,
        page,
      }) => {
        await visitScreens(app, async (screenName, expectedText) => {
          await expect(app.getText(expectedText).first()).toBeVisible();
          await page.waitForTimeout(250);
          if (textScale > 1) await page.evaluate(scaleText, textScale);
          await page.screenshot({ path: `test-results/screens/${displayName}/${screenName}.png` });
          expect.soft(await page.evaluate(findLayoutFaults), screenName).toEqual([]);
        });
      });
    }
  });
}
