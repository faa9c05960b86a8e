import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';
import { expect } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { completeSignIn, connectApi } from '../../src/data/accounts';
import { saveDocument } from '../../src/data/documents';
import { openAppData } from '../../src/data/open-app-data';
import { createDevice } from '../../src/device/create-device';
import { App } from '../../src/features/shell/app';

// The preset replaces the global fetch with a stub; Node's own is outside Jest's sandbox.
const nodeFetch = runInThisContext('fetch');

export const ROUTE_CONTEXT = getMockContext(join(__dirname, '../../src/routes'));

/** Returns the real phone device, connected to the real server. */
export function createTestDevice(languageTag = 'en-GB') {
  getLocales.mockReturnValue([{ languageTag, measurementSystem: 'metric' }]);
  return { ...createDevice(process.env.TEST_API_URL), fetch: nodeFetch, GoogleButton: () => null };
}

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'chalk-and-iron', displayName: 'New member' };
}

/** Returns a device on which a new member is signed in, with `documents` in the outbox. */
export async function createMemberDevice(documents = []) {
  const guestDevice = createTestDevice();
  const storage = await guestDevice.openStorage();
  const device = { ...guestDevice, openStorage: async () => storage };
  const authentication = await connectApi(device)('signUp', createCredentials());

  const data = await openAppData({ ...device, fetch: () => Promise.reject(new TypeError('Network request failed')) });
  const account = await completeSignIn(data, authentication);
  for (const document of documents) await saveDocument(account, document);
  data.close();
  return { ...device, userId: account.userId };
}

export function mountApp(device) {
  render(<App device={device} routes={ROUTE_CONTEXT} />);
}

/** Mounts the app and waits for its first screen. */
export async function renderApp(device = createTestDevice()) {
  mountApp(device);
  await screen.findAllByRole('tab');
}

export function openRoute(path) {
  return act(async () => router.navigate(path));
}

/** Presses the last match, which is the one in a dialog if there are several. */
export async function pressControl(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1);
  await waitFor(() => expect(control).not.toHaveStyle({ pointerEvents: 'none' }));
  await act(async () => fireEvent.press(control));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function setSwitch(label, isOn) {
  const control = await screen.findByLabelText(label);
  await act(async () => fireEvent(control, 'valueChange', isOn));
}
