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

  /** Signs in, waits for the first sync and opens `path`. */
  async signIn(credentials, path) {
    await this.openPath('profile');
    await this.pressButton('Sign in');
    await this.submitCredentials(credentials);
    await expect(this.getText('Everything is synced')).toBeVisible();
    if (path !== undefined) await this.openPath(path);
  }

  async startWorkout(member, workout) {
    await member.pushDocuments(workout);
    await this.signIn(member, `workout/${workout.id}`);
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
