import { describe, beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getAllScheduledNotificationsAsync } from 'expo-notifications';
import { openRoute, pressControl, renderApp, signUp, typeText } from './render-app';

function expectNotifications(expected) {
  return waitFor(async () => expect(await getAllScheduledNotificationsAsync()).toMatchObject(expected));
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

test('a picked history file is imported', async () => {
  const text = 'Date,Exercise,Weight (kgs),Reps\n2025-01-02,Tyre Flip,80,5';
  File.pickFileAsync = async () => ({ canceled: false, result: { size: text.length, text: async () => text } });
  await renderApp();
  await pressControl('Profile', 'tab');
  await pressControl(/^Import history/);
  await signUp();
  await pressControl('Choose file');
  await pressControl('Import');
  expect(await screen.findByText('Sessions in the last import: 1')).toBeVisible();
});

test("a video mixes with the member's music", async () => {
  await renderApp();
  await openRoute('/exercise/plank');
  expect((await screen.findByLabelText('Video: Plank')).props.player).toMatchObject({
    audioMixingMode: 'mixWithOthers',
    loop: true,
  });
});

test.each([
  ['ru-RU', /^8 упражнений/],
  ['zh-Hans-CN', /^8 ?个动作/],
  ['de-CH', /^8 Übungen/],
])('plurals work in %s without the Intl parts that Hermes lacks', async (languageTag, expectedText) => {
  await renderApp(languageTag);
  await openRoute('/workout/first-steps');
  expect(await screen.findByText(expectedText)).toBeVisible();
});

describe('during a rest', () => {
  beforeEach(async () => {
    activateKeepAwakeAsync.mockClear();
    deactivateKeepAwake.mockClear();
    await renderApp();
    await openRoute('/workout/full-body-strength');
    await pressControl('Start');
    await signUp();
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

  test('the screen stays awake until the player closes', async () => {
    expect([activateKeepAwakeAsync.mock.calls.length, deactivateKeepAwake.mock.calls.length]).toEqual([1, 0]);
    await pressControl('Close');
    await pressControl('Continue later');
    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  });
});
