import { ROOM_PATHS } from './support/browser';
import { expect, test } from './support/fixtures';
import { delayNextPlan, failNextPlan } from './support/planRoutes';

test('a subscriber gets from Home to a list in three taps', async ({ app }) => {
  await app.pressButton('Start with a photo');
  await app.takePhoto();
  await app.pressButton('Make my list');

  await expect(app.getText('Drop the banana peel in the bin')).toBeVisible();
});

test('nothing is sent before "Make my list"', async ({ app, page }) => {
  await page.waitForLoadState('networkidle');
  const requests = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));

  await app.pressButton('Start with a photo');
  await page.getByRole('checkbox', { name: 'Bedroom' }).click();
  await app.takePhoto();
  await expect.poll(() => app.countLocalPhotos()).toBe(2);

  expect(requests.filter((request) => /\/photos\/|Bedroom/.test(request))).toEqual([]);
});

test('a photo survives a restart between the shutter and "Make my list"', async ({ app, page }) => {
  await app.pressButton('Start with a photo');
  await page.getByRole('checkbox', { name: 'Desk' }).click();
  await app.takePhoto();
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Desk'));

  await page.reload();
  await app.pressButton(/^Your photo is still here/);
  await app.pressButton('Make my list');

  await expect(app.getStepRows()).toHaveCount(3);
  await expect(page.getByRole('heading', { name: 'Desk' })).toBeVisible();
});

test('a double tap on "Make my list" makes one session', async ({ app }) => {
  await app.pressButton('Start with a photo');
  await app.takePhoto();

  await app
    .getButton('Make my list')
    .evaluate((button: HTMLElement) => [button.click(), button.click()]);

  await app.getButton('Just one').waitFor();
  await app.pressButton('Back');
  await expect(app.getButton(/^One spot/)).toHaveCount(1);
});

test('a failed plan can be tried again', async ({ app, page }) => {
  await failNextPlan(page);
  await app.requestList({ level: '~5' });
  await expect(app.getText("Couldn't read that photo — try again or retake.")).toBeVisible();

  await app.pressButton('Try again');

  await expect(app.getStepRows()).toHaveCount(5);
});

test('a retake keeps the tags and the level', async ({ app, page }) => {
  await failNextPlan(page);
  await app.requestList({ level: '~8', tag: 'Desk' });

  await app.pressButton('Retake');
  await app.pickPhoto(ROOM_PATHS.messy);

  await expect(app.getStepRows()).toHaveCount(8);
  await expect(page.getByRole('heading', { name: 'Desk' })).toBeVisible();
});

test('a plan that arrives late does not take over the screen', async ({ app, page }) => {
  const releasePlan = await delayNextPlan(page);
  await app.requestList();
  await app.getText('Looking for easy wins…').waitFor();
  await app.pressButton('Back');

  releasePlan();

  await expect(app.getText('Today · List ready')).toBeVisible();
});

test('a done starter step stays, with its Fuzz, when the plan arrives', async ({
  app,
  context,
}) => {
  await context.setOffline(true);
  await app.requestList();
  await app.getCheckboxes().first().check();

  await context.setOffline(false);

  await expect(app.getCheckboxes()).toHaveCount(4);
  await expect(app.getCheckboxes().first()).toBeChecked();
  await app.expectFuzz(5);
});

test('"Less" works offline and keeps done steps', async ({ app, context }) => {
  await app.createList({ level: '~8' });
  await app.getCheckboxes().last().check();
  await context.setOffline(true);

  await app.pressButton('Less');

  await expect(app.getCheckboxes()).toHaveCount(5);
  await expect(app.getCheckboxes().last()).toBeChecked();
});

test('"More" adds steps without a new photo', async ({ app }) => {
  await app.createList();

  await app.pressButton('More');

  await expect(app.getCheckboxes()).toHaveCount(5);
});
