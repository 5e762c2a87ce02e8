import { expect, test } from './support/fixtures';

async function addPasskey(app) {
  const devTools = await app.page.context().newCDPSession(app.page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await app.pressButton('Settings');
  await app.pressButton(/^Passkeys/);
  await app.pressButton('Add a passkey');
  await app.getText('Not used yet').waitFor();
}

test.describe('on Welcome', () => {
  test.beforeEach(async ({ signedOutApp: app }) => {
    await app.openApp();
    await app.pressButton('Sounds good');
  });

  test('an address with capitals and a code with a space sign in', async ({
    signedOutApp: app,
    page,
  }) => {
    const code = await app.requestCode(` ${app.email.toUpperCase()} `);

    await page.getByLabel('Six-digit code').fill(`${code.slice(0, 3)} ${code.slice(3)} `);

    await expect(app.getButton('Start with a photo')).toBeVisible();
  });

  test('a wrong code is explained', async ({ signedOutApp: app, page }) => {
    const code = await app.requestCode();

    await page.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');

    await expect(app.getText(/That code doesn’t match/)).toBeVisible();
  });

  test('the promise appears only on the first launch', async ({ signedOutApp: app, page }) => {
    await app.getButton('Email me a code').waitFor();

    await page.reload();

    await expect(app.getButton('Email me a code')).toBeVisible();
  });
});

test('a passkey signs in', async ({ app, page }) => {
  await addPasskey(app);
  await page.reload();
  await app.signOut();

  await app.pressButton('Use a passkey');

  await app.pressButton('Settings');
  await expect(app.getText(app.email)).toBeVisible();
});

test('a removed passkey no longer signs in', async ({ app, page }) => {
  await addPasskey(app);
  await app.pressButton(/^Remove the passkey/);
  await app.answerDialog('Remove passkey');
  await app.getText('Not used yet').waitFor({ state: 'hidden' });
  await page.reload();
  await app.signOut();

  await app.pressButton('Use a passkey');

  await expect(app.getText(/That passkey didn’t work/)).toBeVisible();
});

test('a refused token leads to Welcome and keeps local data', async ({ app, page, context }) => {
  await app.createList();
  await context.route('**/v1/sync', (route) => route.abort());
  await app.getCheckboxes().first().check();
  await page.evaluate(() => localStorage.setItem('dev.token', 'unknown-token'));
  await page.goto('about:blank');
  await context.unrouteAll();

  await app.openApp();
  await expect(app.getText(/Please sign in again/)).toBeVisible();
  await app.signInWithCode();

  await expect(app.getText('5 Fuzz')).toBeVisible();
});
