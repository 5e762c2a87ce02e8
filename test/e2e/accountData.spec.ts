import { strFromU8, unzipSync } from 'fflate';

import { expect, test } from './support/fixtures';
import { findTablesContaining, listServerPhotos } from './support/serverState';

let sessionId: string;

test.beforeEach(async ({ app, page }) => {
  const planRequest = page.waitForRequest('**/plan');
  await app.createPair({ tag: 'Bedroom' });
  sessionId = (await planRequest).url().split('/').at(-2);
  await expect.poll(() => listServerPhotos(app.userId)).toHaveLength(4);
  await app.pressButton('Back');
  await app.pressButton('Settings');
});

function dumpLocalStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function expectNoSessionData(app) {
  expect(await findTablesContaining(sessionId)).toEqual([]);
  await expect.poll(() => listServerPhotos(app.userId)).toEqual([]);
  expect(await app.countLocalPhotos()).toBe(0);
  expect(await dumpLocalStorage(app.page)).not.toMatch(new RegExp(`${sessionId}|Bedroom`));
}

test('the export holds the records and the photos', async ({ app }) => {
  const files = unzipSync(await app.downloadFile(/^Export my data/));

  const paths = Object.keys(files);
  expect(paths.map((path) => path.split('/').at(-1))).toEqual([
    'account.json',
    'session.json',
    'before.jpg',
    'after.jpg',
  ]);
  expect(JSON.parse(strFromU8(files[paths[1]]))).toMatchObject({
    id: sessionId,
    tags: ['Bedroom'],
    fuzz: 40,
  });
});

test('"Delete all data" leaves nothing in a table, in photo storage or on the device', async ({
  app,
}) => {
  expect(await findTablesContaining(sessionId)).not.toEqual([]);

  await app.pressButton('Delete all data');
  await app.answerDialog('Delete all data');

  await app.getText('All your data is deleted.').waitFor();
  await expectNoSessionData(app);
});

test('"Delete account" also removes the account itself', async ({ app, page }) => {
  await app.pressButton('Delete account');
  await expect(page.getByRole('dialog')).toContainText('cancel that separately in your app store');
  await app.answerDialog('Delete account');

  await app.getText('Your account is deleted.').waitFor();
  await expectNoSessionData(app);
  expect(await findTablesContaining(app.userId)).toEqual([]);
  expect(await findTablesContaining(app.email)).toEqual([]);
  expect(await dumpLocalStorage(page)).not.toMatch(new RegExp(`${app.userId}|${app.email}`));
});
