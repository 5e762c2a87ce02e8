import { expect, test } from './support/fixtures';

function countRunningAnimations(page) {
  return page.evaluate(
    () => document.getAnimations().filter(({ playState }) => playState === 'running').length,
  );
}

test('five ticks within one frame earn five awards', async ({ app }) => {
  await app.createList({ level: '~8' });

  await app
    .getCheckboxes()
    .evaluateAll((checkboxes: HTMLElement[]) =>
      checkboxes.slice(0, 5).forEach((checkbox) => checkbox.click()),
    );

  await app.expectFuzz(25);
});

test('a screen reader gets the cheer and the progress, and focus stays on the step', async ({
  app,
  page,
}) => {
  await app.createList();

  await app.getCheckboxes().first().check();

  await expect(page.getByRole('status')).toHaveAccessibleName(/\w+.* 1 of 3 done\.$/);
  await expect(app.getCheckboxes().first()).toBeFocused();
});

test('confetti is unmounted after it falls', async ({ app, page }) => {
  await app.createList();
  await app.getCheckboxes().first().check();
  await page.getByTestId('tuft-hopping').waitFor();

  await expect(page.getByTestId('confetti-burst')).toHaveCount(0);
});

test('idle motion on Home ends within five seconds', async ({ app, page }) => {
  await page.reload();
  await app.getText('Level 1').waitFor();
  await expect.poll(() => countRunningAnimations(page)).toBeGreaterThan(0);

  const endTimes = await page.evaluate(() =>
    document.getAnimations().map(({ effect }) => Number(effect.getComputedTiming().endTime)),
  );

  expect(Math.max(...endTimes)).toBeLessThanOrEqual(5000);
});

test('a level crossed earlier in the session is celebrated at the end', async ({ app }) => {
  await app.createList({ level: '~12' });

  await app.completeList();

  await expect(app.getText('Tuft got a bow tie')).toBeVisible();
});

test('a regained level is not celebrated twice', async ({ app }) => {
  await app.createList({ level: '~5' });
  await app.completeList();
  await app.pressButton('Skip');
  await app.pressButton(/^One spot/);
  await app.pressButton('What you did');
  await app.pressButton('Open the list');
  await app.getCheckboxes().first().uncheck();
  await app.expectFuzz(25);

  await app.completeList();

  await expect(app.page.getByText(/You reached level/)).toHaveCount(0);
});

test('with calm celebrations nothing flies', async ({ app, page }) => {
  await app.pressButton('Settings');
  await page.getByRole('switch', { name: /Calm/ }).check();
  await app.pressButton('Back');
  await app.createList();

  await app.getCheckboxes().first().check();
  await page.getByTestId('tuft-hopping').waitFor();
  expect(await countRunningAnimations(page)).toBe(0);

  await app.completeList();
  expect(await page.getByTestId('full-screen-confetti').count()).toBe(0);
});
