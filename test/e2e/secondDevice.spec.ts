import { expect, test } from './support/fixtures';
import { listServerPhotos } from './support/serverState';

test('a session, its Fuzz and its photos arrive on a second device', async ({ app, secondApp }) => {
  await app.createPair({ tag: 'Kitchen' });
  await expect.poll(() => listServerPhotos(app.userId)).toHaveLength(4);

  await secondApp.signIn();

  await expect(secondApp.getText('40 Fuzz')).toBeVisible();
  await expect.poll(() => secondApp.countLocalPhotos()).toBe(4);
  await secondApp.page.context().setOffline(true);
  await secondApp.pressButton(/^Kitchen/);
  const images = secondApp.page.getByRole('slider').locator('img');
  await expect(images.first()).toHaveJSProperty('naturalHeight', 1200);
  await expect(images.last()).toHaveJSProperty('naturalHeight', 1200);
});

test('a session deleted on another device is replaced by an explanation', async ({
  app,
  secondApp,
}) => {
  await app.createList();
  await secondApp.signIn();
  await secondApp.pressButton('Gallery');
  await secondApp.pressButton(/^Delete One spot/);
  await secondApp.answerDialog('Delete session');
  await expect.poll(() => listServerPhotos(app.userId)).toEqual([]);

  await app.getCheckboxes().first().click();

  await expect(app.getText('This session was deleted')).toBeVisible();
});
