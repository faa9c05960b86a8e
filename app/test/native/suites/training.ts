import { describe, beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { expectNotifications, tapFirstNotification } from '../notifications';
import { createCredentials, createMemberDevice, openRoute, pressControl, renderApp, typeText } from '../render-app';

async function signUp() {
  const { email, password, displayName } = createCredentials();
  await typeText('E-mail', email);
  await typeText('Password', password);
  await typeText('Display name', displayName);
  await pressControl('Create account');
}

test('a new member builds, plans and finishes a workout, and it syncs', async () => {
  await renderApp();
  await openRoute('/exercise/goblet-squat');
  await pressControl('Add to workout');
  await signUp();
  await pressControl('New workout');
  await typeText('Name', 'Legs');
  await pressControl('Save');
  await pressControl(/^Legs 1 exercise/);
  await pressControl('Plan');
  await pressControl('Save');
  await pressControl('Start');
  await typeText('Weight, set 1', '12,5');
  for (const setNumber of [1, 2, 3]) await pressControl(`Log set ${setNumber} of 3`);
  await pressControl('Finish workout');
  expect(await screen.findByText('12.5 kg × 10 12.5 kg × 10 12.5 kg × 10')).toBeVisible();

  await pressControl('Done');
  expect(await screen.findByLabelText('Current streak: 1 day')).toBeVisible();
  await pressControl('Profile', 'tab');
  expect(await screen.findByText('Everything is synced')).toBeVisible();
});

test("a video mixes with the member's music", async () => {
  await renderApp();
  await openRoute('/exercise/plank');
  expect((await screen.findByLabelText('Video: Plank')).props.player).toMatchObject({
    audioMixingMode: 'mixWithOthers',
    loop: true,
  });
});

describe('during a rest', () => {
  beforeEach(async () => {
    await renderApp(await createMemberDevice());
    await openRoute('/workout/full-body-strength');
    await pressControl('Start');
    await pressControl(/Full-Body Strength/);
    await pressControl(/^Barbell Back Squat/, 'radio');
    await pressControl('Log set 1 of 3');
    await expectNotifications([{}]);
  });

  test('one notification with sound is scheduled for its end', async () => {
    const content = { title: 'Rest is over', body: 'Next: Barbell Back Squat, set 2 of 3', sound: true };
    await expectNotifications([{ content, trigger: { type: 'date', channelId: 'timer' } }]);
  });

  test('adding 15 s moves the notification', async () => {
    const [{ trigger }] = await getAllScheduledNotificationsAsync();
    await pressControl('Rest 15 seconds more');
    await expectNotifications([{ trigger: { date: trigger.date + 15_000 } }]);
  });

  test('Skip cancels the notification', async () => {
    await pressControl('Skip rest');
    await expectNotifications([]);
  });

  test('Discard cancels the notification', async () => {
    await pressControl('Close');
    await pressControl('Discard');
    await expectNotifications([]);
  });

  test('a tap on the notification opens the player', async () => {
    await pressControl('Close');
    await pressControl('Continue later');
    await tapFirstNotification();
    expect(await screen.findByRole('button', { name: 'Skip rest' })).toBeVisible();
  });

  test('the screen stays awake until the player closes', async () => {
    expect([activateKeepAwakeAsync.mock.calls.length, deactivateKeepAwake.mock.calls.length]).toEqual([1, 0]);
    await pressControl('Close');
    await pressControl('Continue later');
    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  });
});
