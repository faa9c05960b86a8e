import { describe, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { createWorkoutDocument } from '../../../../test/harness/documents';
import { createMemberDevice, createTestDevice, mountApp, openRoute, pressControl, renderApp } from '../render-app';

describe('start-up', () => {
  test('the splash screen stays until the local data is open', async () => {
    const device = createTestDevice();
    let resolveStorage;
    mountApp({ ...device, openStorage: () => new Promise((resolve) => (resolveStorage = resolve)) });
    const storage = await act(device.openStorage);
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    resolveStorage(storage);
    await screen.findAllByRole('tab');
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('the splash screen hides if the local data cannot be opened', async () => {
    jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
    mountApp({ ...createTestDevice(), openStorage: () => Promise.reject(new Error('SQLITE_CANTOPEN')) });
    await screen.findByText("This screen couldn't open");
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('an app that has lost its token keeps the unsent work', async () => {
    const device = await createMemberDevice([createWorkoutDocument({ title: 'Unsent workout' })]);
    await device.secretStore.clear();
    await renderApp(device);
    await pressControl(/Profile/, 'tab');
    await screen.findByText(/^Sign in again to sync/);
    await pressControl('Workouts', 'tab');
    expect(await screen.findByText(/^Unsent workout/)).toBeVisible();
  });

  test.each([
    ['ru-RU', /^8 упражнений/],
    ['zh-Hans-CN', /^8 ?个动作/],
    ['de-CH', /^8 Übungen/],
  ])('plurals work in %s without the Intl parts that Hermes lacks', async (languageTag, expectedText) => {
    await renderApp(createTestDevice(languageTag));
    await openRoute('/workout/first-steps');
    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
