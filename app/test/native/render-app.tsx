import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { runInThisContext } from 'node:vm';
import { expect } from '@jest/globals';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createDevice } from '../../src/device/create-device';
import { App } from '../../src/features/shell/app';

// The preset replaces the global fetch with a stub; Node's own is outside Jest's sandbox.
const nodeFetch = runInThisContext('fetch');

/** Renders the real routes on the real phone device, against the real server. */
export async function renderApp(languageTag = 'en-GB') {
  getLocales.mockReturnValue([{ languageTag, measurementSystem: 'metric' }]);
  const device = { ...createDevice(process.env.TEST_API_URL), fetch: nodeFetch, GoogleButton: () => null };
  render(<App device={device} routes={getMockContext(join(__dirname, '../../src/routes'))} />);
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

/** Fills in the sign-up form, which must be open. */
export async function signUp() {
  await typeText('E-mail', `${randomUUID()}@example.com`);
  await typeText('Password', 'chalk-and-iron');
  await typeText('Display name', 'New member');
  await pressControl('Create account');
}
