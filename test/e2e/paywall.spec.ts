import { expect, test } from './support/fixtures';

async function openPaywall(app, store = 'working') {
  await app.signIn({ entitlement: 'none', devSettings: { store } });
  await app.pressButton('Start with a photo');
}

test('the paywall says what weekly adds up to and when the trial is charged', async ({
  signedOutApp: app,
}) => {
  await openPaywall(app);

  await expect(app.getText('Adds up to $155.48 over a year')).toBeVisible();
  await expect(app.getText(/After 7 days you’re charged \$39\.99/)).toBeVisible();
});

test('closing the paywall returns Home', async ({ signedOutApp: app }) => {
  await openPaywall(app);

  await app.pressButton('Close');

  await expect(app.getText('Level 1')).toBeVisible();
});

test('a trial leads on to a planned list', async ({ signedOutApp: app }) => {
  await openPaywall(app);

  await app.pressButton('Start free trial');
  await app.takePhoto();
  await app.pressButton('Make my list');

  await expect(app.getButton('Just one')).toBeVisible();
});

for (const [store, expectedMessage] of [
  ['cancelling', /Nothing was charged/],
  ['failing', /couldn’t finish that purchase/],
] as const) {
  test(`a ${store} store is explained on the paywall`, async ({ signedOutApp: app }) => {
    await openPaywall(app, store);

    await app.pressButton('Start free trial');

    await expect(app.getText(expectedMessage)).toBeVisible();
  });
}

test('Restore recovers a purchase that the server did not receive', async ({
  signedOutApp: app,
  page,
}) => {
  await openPaywall(app);
  await page.route('**/v1/purchases', (route) => route.abort(), { times: 1 });
  await app.pressButton('Start free trial');
  await app.getText(/couldn’t confirm it yet/).waitFor();

  await app.pressButton('Restore a purchase');

  await expect(app.getButton('Take photo')).toBeVisible();
});

test('after expiry, a session that has begun can still be split and finished', async ({ app }) => {
  await app.createList();
  await app.setEntitlement('expired');
  await app.pressButton(/^One spot/);

  await app.pressButton(/^Too hard/);
  await app.pressButton('Dismiss');
  await app.completeList();

  await expect(app.getText(/^You did all (four|five)/)).toBeVisible();
});

test('the server refuses a new list that the phone allowed on an outdated entitlement', async ({
  app,
  page,
}) => {
  await app.reloadAndSync();
  await page.request.put('/dev/entitlement', { data: { email: app.email, status: 'expired' } });

  await app.requestList();

  await expect(app.getText('A new list needs a subscription')).toBeVisible();
});
