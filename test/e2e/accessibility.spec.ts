import AxeBuilder from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { SCREEN_FLOWS } from './support/screenFlows';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MAX_TAB_COUNT = 60;

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme, contextOptions: { reducedMotion: 'reduce' } });

    for (const [flowName, visitScreens] of Object.entries(SCREEN_FLOWS)) {
      test(`accessibility: the ${flowName} screens have no WCAG 2.2 AA violation`, async ({
        signedOutApp: app,
        page,
      }) => {
        await visitScreens(app, async (screenName, expectedText) => {
          await expect(app.getText(expectedText).first()).toBeVisible();
          const { violations } = await new AxeBuilder({ page })
            .withTags(WCAG_TAGS)
            .setLegacyMode()
            .analyze();
          const summaries = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
          expect.soft(summaries, screenName).toEqual([]);
        });
      });
    }
  });
}

async function pressKeyOn(locator, key: string) {
  const { keyboard } = locator.page();
  const isFocused = () => locator.evaluate((element) => element === document.activeElement);
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await isFocused()); tabCount += 1)
    await keyboard.press('Tab');
  await expect(locator).toBeFocused();
  await keyboard.press(key);
}

test('accessibility: the main flow works by keyboard alone', async ({ app, page }) => {
  await pressKeyOn(app.getButton('Start with a photo'), 'Enter');
  await app.waitForCamera();
  await pressKeyOn(app.getButton('Take photo'), 'Enter');
  await pressKeyOn(page.getByRole('slider', { name: 'How much today?' }), 'ArrowRight');
  await pressKeyOn(app.getButton('Make my list'), 'Enter');
  await expect(app.getCheckboxes()).toHaveCount(5);
  for (const checkbox of await app.getCheckboxes().all()) await pressKeyOn(checkbox, 'Space');
  await app.getButton('Skip').waitFor();
  await pressKeyOn(app.getButton('Take an after photo'), 'Enter');
  await app.waitForCamera();
  await pressKeyOn(app.getButton('Take photo'), 'Enter');
  const divider = page.getByRole('slider', { name: 'Before and after divider' });
  await pressKeyOn(divider, 'ArrowLeft');

  await expect(divider).toHaveAttribute('aria-valuenow', '40');
});
