import { expect, test } from './support/fixtures';
import { listServerPhotos } from './support/serverState';

const EFFORT_PATTERN = /^(Quick|Medium|Deep)$/;

test('acceptance 1: a new account shows an empty Home', async ({ signedOutApp: app }) => {
  await app.openApp();
  await app.pressButton('Sounds good');
  await app.signInWithCode();

  await expect(app.getText('No sessions yet — snap anything to begin.')).toBeVisible();
  await expect(app.getText('0 Fuzz')).toBeVisible();
  await expect(app.getText('Level 1')).toBeVisible();
});

test('acceptance 2: the lowest level gives three quick steps', async ({ app }) => {
  await app.createList({ level: '3 tiny tasks' });

  await expect(app.getText(EFFORT_PATTERN)).toHaveText(['Quick', 'Quick', 'Quick']);
  await expect(app.getText(/^[1-5] min$/)).toHaveCount(3);
});

test('acceptance 3: a higher level keeps quick steps first', async ({ app }) => {
  await app.createList({ level: '~12' });

  const efforts = await app.getText(EFFORT_PATTERN).allTextContents();
  expect(efforts.length).toBeGreaterThanOrEqual(10);
  expect(efforts.length).toBeLessThanOrEqual(14);
  expect(efforts.join('')).toMatch(/^(Quick)+(Medium)+(Deep)+$/);
});

test('acceptance 4: "Too hard" splits a step', async ({ app, page }) => {
  await app.createList({ level: '~5' });
  const zones = await page.getByTestId('zone-heading').allTextContents();

  await app.pressButton('Too hard: Wash four plates');

  await expect(app.getText('Wash four plates')).toBeHidden();
  expect([6, 7]).toContain(await app.getStepRows().count());
  await expect(page.getByTestId('zone-heading')).toHaveText(zones);
});

test('acceptance 5: checking a step rewards the user', async ({ app, page }) => {
  await app.createList();
  const confetti = page.waitForFunction(() =>
    document.querySelector('[data-testid="confetti-burst"]'),
  );

  await app.getCheckboxes().first().check();
  await confetti;
  await app.expectFuzz(5);

  await app.getCheckboxes().first().uncheck();
  await app.expectFuzz(0);
});

test('acceptance 6: finishing every step celebrates', async ({ app, page }) => {
  await app.createList();

  await app.completeList();

  await expect(page.getByTestId('full-screen-confetti')).toBeAttached();
  await expect(app.getText('15 from steps, 25 for finishing')).toBeVisible();
  await app.pressButton('Skip');
  await expect(app.getText('40 Fuzz')).toBeVisible();
  await expect(app.getText('Today · 3 steps')).toBeVisible();
});

test('acceptance 7: after capture lines up with the before photo', async ({ app, page }) => {
  await app.createList();
  await app.completeList();

  await app.pressButton('Take an after photo');
  const overlay = page.getByTestId('before-overlay');
  await expect(overlay.getByRole('img', { name: 'Before photo' })).toBeVisible();
  await expect(overlay).toHaveCSS('opacity', '0.35');

  await app.takePhoto();
  const divider = page.getByRole('slider', { name: 'Before and after divider' });
  await divider.hover();
  const { x, y, width, height } = await divider.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width * 0.8, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await expect(divider).toHaveAttribute('aria-valuenow', '80');
});

test('acceptance 8: planning offline waits for a connection', async ({ app, context }) => {
  await context.setOffline(true);

  await app.requestList({ level: '~5' });
  await expect(app.getText("I'll plan this once you're online.")).toBeVisible();

  await context.setOffline(false);
  await expect(app.getStepRows()).toHaveCount(5);
});

test('acceptance 9: deleting a session removes it everywhere', async ({ app, page }) => {
  await app.createPair();
  await expect.poll(() => listServerPhotos(app.userId)).toHaveLength(4);
  await app.pressButton('Back');
  await app.pressButton('Gallery');

  await page.getByTestId('gallery-item').hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
  await app.answerDialog('Delete session');

  await expect(app.getText('Your wins will live here.')).toBeVisible();
  await expect.poll(() => listServerPhotos(app.userId)).toEqual([]);
  await expect.poll(() => app.countLocalPhotos()).toBe(0);
});

test('acceptance 10: the app never sends notifications', async ({ signedOutApp: app, page }) => {
  const accessedApis = [];
  await page.exposeFunction('recordAccess', (name) => accessedApis.push(name));
  await page.addInitScript(() => {
    for (const name of ['Notification', 'PushManager']) {
      Object.defineProperty(window, name, { get: () => void window.recordAccess(name) });
    }
  });
  await page.clock.install();
  await app.signIn();

  for (let day = 0; day < 7; day += 1) {
    await app.createList();
    await app.getCheckboxes().first().check();
    await app.pressButton('End for now');
    await app.pressButton('Back to Home');
    await page.clock.fastForward('24:00:00');
  }

  await expect(app.getText('35 Fuzz')).toBeVisible();
  expect(accessedApis).toEqual([]);
  expect(await page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([]);
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('acceptance 11: denied camera access has a way forward', async ({ app }) => {
    await app.pressButton('Start with a photo');

    await expect(app.getText('Camera access is off')).toBeVisible();
    await expect(app.getButton('Choose from library')).toBeVisible();
    await expect(app.getButton('Open settings')).toBeVisible();
  });
});
