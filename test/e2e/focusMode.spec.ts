import { expect, test } from './support/fixtures';

async function enableFocusMode(app, screenTime: string) {
  await app.signIn({ devSettings: { panel: 'on', screenTime } });
  await app.pressButton('Settings');
  await app.page.getByRole('switch', { name: /Offer focus mode/ }).click();
}

test('focus mode is not offered until it is enabled', async ({ app, page }) => {
  await app.createList();

  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('focus mode stays off, with an explanation, if permission is refused', async ({
  signedOutApp: app,
  page,
}) => {
  await enableFocusMode(app, 'refused');

  await expect(app.getText(/needs Screen Time access/)).toBeVisible();
  await expect(page.getByRole('switch', { name: /Offer focus mode/ })).not.toBeChecked();
});

const ENDINGS = {
  'its switch': (app) => app.page.getByRole('switch').uncheck(),
  completion: (app) => app.completeList(),
  'a pause': (app) => app.pressButton('End for now'),
  async 'the button on Home'(app) {
    await app.pressButton('Back');
    await app.pressButton('Turn off focus mode');
  },
  async deletion(app) {
    await app.pressButton('Back');
    await app.pressButton('Gallery');
    await app.pressButton(/^Delete One spot/);
    await app.answerDialog('Delete session');
  },
  async 'sign-out'(app) {
    await app.pressButton('Back');
    await app.signOut();
  },
};

for (const [cause, endFocus] of Object.entries(ENDINGS)) {
  test(`focus mode is ended by ${cause}`, async ({ signedOutApp: app, page }) => {
    await enableFocusMode(app, 'granted');
    await app.pressButton('Back');
    await app.createList();
    await page.getByRole('switch').click();
    await expect(page.getByTestId('dev-status')).toContainText('apps shielded');

    await endFocus(app);

    await expect(page.getByTestId('dev-status')).not.toContainText('apps shielded');
  });
}
