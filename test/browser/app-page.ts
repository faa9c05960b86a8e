import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { createEmail, PASSWORD } from '../harness/test-server';

/** Drives the built web app by the roles and labels that a screen reader exposes. */
export class AppPage {
  constructor(page, serverUrl) {
    this.page = page;
    this.serverUrl = serverUrl;
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(label) {
    return this.getByRole('textbox', label);
  }

  openPath(path = '') {
    return this.page.goto(`${this.serverUrl}/app/${path}`);
  }

  openTab(name) {
    return this.page.getByRole('tab', { name }).click();
  }

  pressButton(name) {
    return this.getByRole('button', name).click();
  }

  pressDialogButton(name) {
    return this.page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }

  waitUntilCached() {
    return this.page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  }

  /** Fills in the sign-up form, which must be open. */
  async signUp() {
    const credentials = { email: createEmail(), password: PASSWORD };
    await this.getField('E-mail').fill(credentials.email);
    await this.getField('Password').fill(credentials.password);
    await this.getField('Display name').fill('New member');
    await this.pressButton('Create account');
    return credentials;
  }

  async submitCredentials({ email, password }) {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.getField('Password').press('Enter');
  }

  /** Stores what a sign-in stores, which saves a page load and a password hash per test. */
  async storeSignIn(member) {
    const user = await member.callApi('getCurrentUser');
    await this.page.goto(`${this.serverUrl}/health`);
    await this.page.evaluate(
      async ({ user, token }) => {
        localStorage.setItem('credentials', JSON.stringify({ userId: user.id, token }));
        const request = indexedDB.open('workout-exercise', 1);
        request.onupgradeneeded = () => request.result.createObjectStore('records', { keyPath: ['collection', 'key'] });
        await new Promise((resolve) => (request.onsuccess = resolve));
        const transaction = request.result.transaction('records', 'readwrite');
        transaction.objectStore('records').put({ collection: 'device/account', key: 'user', value: user });
        await new Promise((resolve) => (transaction.oncomplete = resolve));
      },
      { user, token: member.token },
    );
  }

  /** Opens `path` as `member`, and waits for the first pull. */
  async openAs(member, path) {
    await this.storeSignIn(member);
    const pull = this.page.waitForResponse((response) => response.url().includes('/sync?'));
    await this.openPath(path);
    await (await pull).finished();
  }

  /** Signs in through the form, and waits for the first sync. */
  async signIn(credentials) {
    await this.openPath('profile');
    await this.pressButton('Sign in');
    await this.submitCredentials(credentials);
    await expect(this.getText('Everything is synced')).toBeVisible();
  }

  async startWorkout(member, workout) {
    await member.pushDocuments(workout);
    await this.openAs(member, `workout/${workout.id}`);
    await this.pressButton('Start');
  }

  async finishEarly() {
    await this.pressButton('Finish');
    await this.pressDialogButton('Finish');
    await expect(this.getByRole('heading', 'Summary')).toBeVisible();
  }

  async pickFile(buttonName, buffer) {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), this.pressButton(buttonName)]);
    await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  /** Returns the bytes of the file that the button saves. */
  async downloadFile(buttonName) {
    const [download] = await Promise.all([this.page.waitForEvent('download'), this.pressButton(buttonName)]);
    return readFile(await download.path());
  }

  /** Adds exercises in the editor, which must be open. */
  async addExercises(names) {
    await this.pressButton('Add exercises');
    for (const name of names) {
      await this.page.getByRole('dialog').getByRole('searchbox').fill(name);
      await this.getByRole('checkbox', new RegExp(`^${name} `))
        .first()
        .click();
    }
    await this.pressButton(/^Add \d+ exercise/);
  }
}
