import { expect, test } from './support/fixtures';

const FIRST_STEP = 'Drop the banana peel in the bin';
const SECOND_STEP = 'Carry two mugs to the sink';

test.beforeEach(({ app }) => app.createList());

async function chooseStepOption(app, option: string) {
  await app.pressButton(/^Options for/);
  await app.pressButton(option);
}

test('what the user types is kept as text and never filtered', async ({ app, page }) => {
  const text = 'Bin the <b>disgusting</b> sponge';
  await chooseStepOption(app, 'Edit the wording');

  await page.getByLabel('One small action').fill(text);
  await app.pressButton('Save');

  await expect(app.getCheckboxes().first()).toHaveText(text);
});

test('closing the sheet keeps a typed step', async ({ app, page }) => {
  await chooseStepOption(app, 'Add my own step');
  await page.getByLabel('One small action').fill('Water the plant');

  await app.pressButton('Close');

  await expect(app.getCheckboxes().last()).toHaveText('Water the plant');
});

test('Cancel discards an edit', async ({ app, page }) => {
  await chooseStepOption(app, 'Edit the wording');
  await page.getByLabel('One small action').fill('Something else');

  await app.pressButton('Cancel');

  await expect(app.getCheckboxes().first()).toHaveText(FIRST_STEP);
});

test('a deletion can be undone', async ({ app }) => {
  await chooseStepOption(app, 'Delete this step');
  await expect(app.getCheckboxes().first()).toHaveText(SECOND_STEP);

  await app.pressButton('Undo');

  await expect(app.getCheckboxes().first()).toHaveText(FIRST_STEP);
});

test('deleting the last undone step completes the session', async ({ app }) => {
  await app.getCheckboxes().nth(0).check();
  await app.getCheckboxes().nth(1).check();

  await chooseStepOption(app, 'Delete this step');

  await expect(app.getText('You did both.')).toBeVisible();
});

test('a split can be undone', async ({ app }) => {
  await app.pressButton(/^Too hard/);

  await app.pressButton('Undo');

  await expect(app.getCheckboxes().first()).toHaveText(FIRST_STEP);
});

test('"Too hard" offers an edit after three splits', async ({ app }) => {
  for (let depth = 0; depth < 3; depth += 1) {
    const stepCount = await app.getStepRows().count();
    await app.pressButton(/^Too hard/);
    await expect(app.getStepRows()).not.toHaveCount(stepCount);
  }

  await app.pressButton(/^Too hard/);

  await expect(app.getText(/as small as I can make it/)).toBeVisible();
});

test('"Too hard" offers an edit when offline', async ({ app, page, context }) => {
  await context.setOffline(true);

  await app.pressButton(/^Too hard/);

  await expect(page.getByLabel('One small action')).toHaveValue(FIRST_STEP);
});

test('a tick moves no row', async ({ app }) => {
  const expectedBounds = await app.getStepRows().last().boundingBox();

  await app.getCheckboxes().first().check();

  expect(await app.getStepRows().last().boundingBox()).toEqual(expectedBounds);
});

test('"Just one" ticks the step that it shows', async ({ app, page }) => {
  await app.pressButton('Just one');
  await app.pressButton('Not this one');
  await expect(page.getByTestId('featured-step')).toHaveText(SECOND_STEP);

  await app.pressButton('Done');

  await app.pressButton('Back');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(SECOND_STEP);
});

test('a paused session is left off Home, and has no label in the gallery', async ({
  app,
  page,
}) => {
  await app.pressButton('End for now');
  await app.pressButton('Back to Home');

  await expect(app.getText('Recent')).toBeHidden();
  await app.pressButton('Gallery');
  await expect(page.getByTestId('gallery-item')).toHaveText('One spotToday');
});

test('after a restart with the server unreachable, the list is one tap from Home', async ({
  app,
  page,
}) => {
  await page.route('**/v1/**', (route) => route.abort());
  await app.getCheckboxes().first().check();

  await page.reload();
  await app.pressButton(/^One spot/);

  await expect(app.getCheckboxes().first()).toBeChecked();
});
