import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import { createSampleHistory, uploadSamples } from '@/dev/samples/uploadSamples';

import { ROOM_PATHS } from './browser';

/** Operates the app in one browser page, as one user. */
export class AppDriver {
  userId = '';
  token = '';

  constructor(
    readonly page: Page,
    readonly email = `${randomUUID().slice(0, 8)}@example.com`,
  ) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getStepRows() {
    return this.page.getByTestId('step-row').filter({ visible: true });
  }

  getCheckboxes() {
    return this.getStepRows().getByRole('checkbox');
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).first().click();
  }

  async answerDialog(name: string) {
    await this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  async openApp(devSettings = {}) {
    await this.page.goto(`/?${new URLSearchParams({ panel: 'off', ...devSettings })}`);
  }

  async requestCode(typedEmail = this.email) {
    await this.page.getByRole('textbox', { name: 'Email' }).fill(typedEmail);
    await this.pressButton('Email me a code');
    await this.page.getByLabel('Six-digit code').waitFor();
    const { messages } = await (await this.page.request.get('/dev/inbox')).json();
    return messages.find(({ to }) => to === this.email).code;
  }

  async signInWithCode() {
    const code = await this.requestCode();
    await this.page.getByLabel('Six-digit code').fill(code);
    await this.getButton('Start with a photo').waitFor();
  }

  /** Creates the account if needed, then signs in through the screens. */
  async signIn({ entitlement = 'active', devSettings = {} } = {}) {
    const response = await this.page.request.post('/dev/sign-in', {
      data: { email: this.email, entitlement },
    });
    const { token, account } = await response.json();
    this.token = token;
    this.userId = account.id;
    await this.openApp(devSettings);
    await this.pressButton('Sounds good');
    await this.signInWithCode();
  }

  async signOut() {
    await this.pressButton('Settings');
    await this.pressButton('Sign out');
    await this.answerDialog('Sign out');
  }

  async setEntitlement(status: string) {
    await this.page.request.put('/dev/entitlement', { data: { email: this.email, status } });
    await this.reloadAndSync();
  }

  async reloadAndSync() {
    await this.page.reload();
    await this.page.waitForLoadState('networkidle');
  }

  async addSampleSessions(count: number) {
    const photos = {
      before: await readFile(ROOM_PATHS.messy),
      after: await readFile(ROOM_PATHS.tidy),
    };
    const apiUrl = new URL(this.page.url()).origin;
    await uploadSamples(createSampleHistory(count), {
      apiUrl,
      token: this.token,
      photos,
      createUuid: randomUUID,
    });
    await this.reloadAndSync();
  }

  /** `file` is a path, JPEG bytes, or a Playwright file payload. */
  async pickPhoto(file) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Choose from library');
    const payload = Buffer.isBuffer(file)
      ? { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: file }
      : file;
    await (await fileChooser).setFiles(payload);
  }

  async waitForCamera() {
    await this.page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  }

  async takePhoto() {
    await this.waitForCamera();
    await this.pressButton('Take photo');
  }

  /** From Home to "Make my list". Without `file`, it uses the camera. */
  async requestList({ level = '3 tiny tasks', tag = undefined, file = undefined } = {}) {
    await this.pressButton('Start with a photo');
    if (tag) await this.page.getByRole('checkbox', { name: tag }).click();
    await (file ? this.pickPhoto(file) : this.takePhoto());
    await this.page.getByRole('radio', { name: level }).click();
    await this.pressButton('Make my list');
  }

  async createList(options = {}) {
    await this.requestList(options);
    await this.getButton('Just one').waitFor();
  }

  async completeList() {
    for (const checkbox of await this.getCheckboxes().all()) await checkbox.check();
    await this.getButton('Skip').waitFor();
  }

  /** From Home to Compare. */
  async createPair({ afterFile = ROOM_PATHS.tidy as string | Buffer, ...listOptions } = {}) {
    await this.createList(listOptions);
    await this.completeList();
    await this.pressButton('Take an after photo');
    await this.pickPhoto(afterFile);
    await this.getButton('Share').waitFor();
  }

  async downloadFile(buttonName: string | RegExp) {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return readFile(await (await download).path());
  }

  async expectFuzz(expectedFuzz: number) {
    await expect(this.page.getByRole('img', { name: /Fuzz in total/ })).toHaveAccessibleName(
      `${expectedFuzz} Fuzz in total`,
    );
  }

  countLocalPhotos() {
    return this.page.evaluate(
      async (userId) =>
        (await caches.has(userId)) ? (await (await caches.open(userId)).keys()).length : 0,
      this.userId,
    );
  }
}
