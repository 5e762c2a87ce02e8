// Between them these flows reach every screen. Each calls `inspectScreen` on arrival.
import type { AppDriver } from './AppDriver';
import { ROOM_PATHS } from './browser';
import { delayNextPlan, failNextPlan, overrideNextPlan } from './planRoutes';

const LONGEST_STEP = 'Carry the blue mug and the pink mug from the counter to the sink, '
  .repeat(3)
  .slice(0, 140);
const LONGEST_TAG = 'Downstairs washing rooms';

type InspectScreen = (name: string, expectedText: string | RegExp) => Promise<void>;

async function visitSignIn(app: AppDriver, inspectScreen: InspectScreen) {
  await app.openApp();
  await inspectScreen('promise', 'No reminders');
  await app.pressButton('Sounds good');
  await inspectScreen('welcome', 'Email me a code');
  const code = await app.requestCode();
  await app.pressButton('Sign in');
  await inspectScreen('code-error', 'Enter the six digits from the email.');
  await app.page.getByLabel('Six-digit code').fill(code);
  await inspectScreen('home-empty', /No sessions yet/);
  await app.pressButton('Gallery');
  await inspectScreen('gallery-empty', 'Your wins will live here.');
  await app.pressButton('Start with a photo');
  await inspectScreen('paywall', 'Start free trial');
  await app.openApp({ store: 'unreachable' });
  await app.pressButton('Start with a photo');
  await inspectScreen('paywall-unreachable', /can’t reach the store/);
}

async function visitPlanning(app: AppDriver, inspectScreen: InspectScreen) {
  await app.signIn();
  await app.pressButton('Start with a photo');
  await app.pressButton('Add a tag');
  await app.page.getByLabel('Name this place').fill(LONGEST_TAG);
  await app.page.keyboard.press('Enter');
  await app.waitForCamera();
  await inspectScreen('capture', LONGEST_TAG);
  await app.pickPhoto(Buffer.from('not an image'));
  await inspectScreen('unreadable-photo', 'I couldn’t use that one');
  await app.pressButton('Pick another photo');
  await app.takePhoto();
  await inspectScreen('overwhelm', 'Make my list');
  await failNextPlan(app.page);
  const releasePlan = await delayNextPlan(app.page);
  await app.pressButton('Make my list');
  await inspectScreen('planning', 'Looking for easy wins…');
  releasePlan();
  await inspectScreen('plan-failed', /Couldn't read that photo/);
  await app.page.context().setOffline(true);
  await app.pressButton('Try again');
  await inspectScreen('plan-offline', /once you're online/);
  await app.pressButton('Back');
  await inspectScreen('home-offline', /^Offline/);
  await app.pressButton(/List on its way/);
  await overrideNextPlan(app.page, { scene: 'tidy', notice: null });
  await app.page.context().setOffline(false);
  await inspectScreen('plan-generic', /couldn’t spot much/);
  await app.page.context().clearPermissions();
  await app.page.context().grantPermissions([]);
  await app.pressButton('Retake the photo');
  await inspectScreen('camera-denied', 'Open settings');
}

async function visitChecklist(app: AppDriver, inspectScreen: InspectScreen) {
  await app.signIn();
  await app.createList({ level: '~5', tag: 'Kitchen' });
  await app.getCheckboxes().first().check();
  await inspectScreen('checklist', '+5 Fuzz');
  await app.pressButton(/^Options for/);
  await inspectScreen('step-menu', 'Delete this step');
  await app.pressButton('Edit the wording');
  await app.page.getByLabel('One small action').fill(LONGEST_STEP);
  await inspectScreen('step-editor', 'Edit the step');
  await app.pressButton('Save');
  await app.pressButton(/^Too hard: Wash/);
  await inspectScreen('checklist-split', 'Split into smaller steps.');
  await app.pressButton('Dismiss');
  await app.pressButton('Just one');
  await inspectScreen('just-one', 'Not this one');
  await app.pressButton('Back');
  await app.pressButton('End for now');
  await inspectScreen('paused', 'That’s plenty for now');
  await app.pressButton('Back to Home');
  await app.pressButton('Gallery');
  await app.page.getByRole('tab', { name: 'Before & after' }).click();
  await inspectScreen('gallery-no-match', 'No pairs here yet');
  await app.pressButton('See the sessions');
  await app.pressButton('Kitchen Today');
  await app.getButton('Just one').waitFor();
  await app.completeList();
  await inspectScreen('celebration', 'You reached level 2');
  await app.pressButton('Skip');
  await app.pressButton(/^Kitchen/);
  await inspectScreen('compare-no-after', 'Add an after photo');
}

async function visitGallery(app: AppDriver, inspectScreen: InspectScreen) {
  await app.signIn();
  await app.addSampleSessions(7);
  await inspectScreen('home', 'Recent');
  await app.pressButton('Gallery');
  await inspectScreen('gallery', 'Before & after');
  await app.page.getByRole('radio', { name: 'Kitchen' }).click();
  await inspectScreen('gallery-tag', 'Kitchen over time');
  await app.page.getByRole('tab', { name: 'All sessions' }).click();
  await inspectScreen('gallery-all', 'All sessions');
  await app.pressButton(/^Delete Kitchen/);
  await inspectScreen('delete-dialog', 'Delete this session?');
  await app.answerDialog('Keep it');
  await app.pressButton(/^Kitchen/);
  await inspectScreen('compare', 'After');
  await app.pressButton('View full screen');
  await inspectScreen('viewer', 'After');
  await app.pressButton('Close');
  await app.pressButton('Retake');
  await app.waitForCamera();
  await inspectScreen('after-capture', 'After photo');
  await app.pickPhoto(ROOM_PATHS.tidy);
  await app.pressButton('Share');
  await inspectScreen('share', 'Share this picture');
  await app.page.getByRole('radio', { name: 'Story' }).click();
  await app.pressButton('Cover before');
  await inspectScreen('share-sticker', 'Share this picture');
}

async function visitSettings(app: AppDriver, inspectScreen: InspectScreen) {
  await app.signIn({ devSettings: { screenTime: 'refused' } });
  await app.pressButton('Settings');
  await app.page.getByRole('switch', { name: /focus mode/ }).click();
  await inspectScreen('settings', /staying off/);
  await app.pressButton(/^Passkeys/);
  await inspectScreen('passkeys', 'Skip the inbox');
  await app.pressButton('Back');
  await app.pressButton('Where your photos go');
  await inspectScreen('privacy', 'Shared only by you');
  await app.pressButton('Back');
  await app.pressButton('Delete account');
  await inspectScreen('delete-account', 'Delete your account?');
}

async function visitRecovery(app: AppDriver, inspectScreen: InspectScreen) {
  await app.signIn();
  await app.createList();
  await app.page.request.delete('/v1/account/data', {
    headers: { Authorization: `Bearer ${app.token}` },
  });
  // Returning to the foreground starts a sync.
  await app.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await inspectScreen('deleted-session', 'This session was deleted');
  await app.addSampleSessions(1);
  await app.getText('Recent').waitFor();
  await app.getButton('Gallery').evaluate((button: HTMLElement) => {
    // The Gallery formats month names, so its render throws.
    delete Date.prototype.getMonth;
    button.click();
  });
  await inspectScreen('error', 'Carry on');
}

export const SCREEN_FLOWS = {
  'sign-in': visitSignIn,
  planning: visitPlanning,
  checklist: visitChecklist,
  gallery: visitGallery,
  settings: visitSettings,
  recovery: visitRecovery,
};
