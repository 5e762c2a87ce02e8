import { ROOM_PATHS } from './support/browser';
import { expect, test } from './support/fixtures';
import { listServerPhotos } from './support/serverState';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a tap moves the divider', async ({ app, page }) => {
  await app.createPair();
  const comparison = page.getByRole('slider', { name: 'Before and after divider' });
  const { x, width } = await comparison.boundingBox();

  await comparison.click({ position: { x: width / 4, y: 100 } });

  await expect
    .poll(async () => (await page.getByTestId('divider').boundingBox()).x)
    .toBeCloseTo(x + width / 4, -1);
});

test('with "Save to gallery" off, the pair leaves the grid and stays in the list', async ({
  app,
  page,
}) => {
  await app.createPair();

  await page.getByRole('switch', { name: /Save to gallery/ }).uncheck();

  await app.pressButton('Back');
  await app.pressButton('Gallery');
  await expect(page.getByTestId('gallery-item')).toHaveCount(1);
  await page.getByRole('tab', { name: 'Before & after' }).click();
  await expect(page.getByTestId('gallery-item')).toHaveCount(0);
});

test('a retake removes the old after photo everywhere', async ({ app }) => {
  await app.createPair();
  await expect.poll(() => listServerPhotos(app.userId)).toHaveLength(4);
  const oldPaths = await listServerPhotos(app.userId);

  await app.pressButton('Retake');
  await app.pickPhoto(ROOM_PATHS.messy);

  const countPaths = async () => {
    const paths = await listServerPhotos(app.userId);
    return { total: paths.length, old: paths.filter((path) => oldPaths.includes(path)).length };
  };
  await expect.poll(countPaths).toEqual({ total: 4, old: 2 });
  await expect.poll(() => app.countLocalPhotos()).toBe(4);
});

test('a failed retake keeps the old after photo', async ({ app }) => {
  await app.createPair();
  await app.pressButton('Retake');

  await app.pickPhoto(Buffer.from('undecodable bytes'));

  await app.getText(/damaged/).waitFor();
  expect(await app.countLocalPhotos()).toBe(4);
});

test('a tag typed in another case joins the existing filter', async ({ app, page }) => {
  await app.addSampleSessions(3);
  await app.pressButton(/^Table/);
  await app.pressButton('Add a tag');
  await page.getByLabel('Name this place').fill('  kITCHEN ');
  await page.keyboard.press('Enter');
  await app.pressButton('Back');
  await app.pressButton('Gallery');

  await page.getByRole('radio', { name: 'Kitchen' }).click();

  await expect(page.getByTestId('gallery-item')).toHaveCount(2);
});

test('a deleted session keeps its Fuzz', async ({ app }) => {
  await app.createPair();

  await app.pressButton('Delete this session');
  await app.answerDialog('Delete session');

  await expect(app.getText(/No sessions yet/)).toBeVisible();
  await expect(app.getText('40 Fuzz')).toBeVisible();
});

test('the gallery mounts only the rows near the screen', async ({ app, page }) => {
  await app.addSampleSessions(60);

  await app.pressButton('Gallery');

  await page.getByTestId('gallery-item').first().waitFor();
  expect(await page.getByTestId('gallery-item').count()).toBeLessThan(20);
});
