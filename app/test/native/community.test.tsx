import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { openRoute, pressControl, renderApp, setSwitch, signUp, typeText } from './render-app';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'denied', granted: false }),
}));

beforeEach(async () => {
  await renderApp();
  await pressControl('Profile', 'tab');
  await pressControl('Sign up');
  await signUp();
  await screen.findByText('Everything is synced');
});

test('every community and account route renders its content', async () => {
  const expectedTextByPath = {
    '/community': 'No photos in the last 30 days',
    '/activity': /^Likes, comments/,
    '/member-search': 'Find members',
    '/new-post': 'Take photo',
    '/progress-photos': 'No photos yet',
    '/blocked': "You haven't blocked anyone",
    '/edit-profile': 'Edit profile',
    '/confirm-email': /^We sent a code/,
    '/change-password': 'Save password',
    '/photo/00000000-0000-4000-8000-000000000000': "There's nothing here",
  };
  for (const [path, expectedText] of Object.entries(expectedTextByPath)) {
    await openRoute(path);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  }
});

test('a support message is sent', async () => {
  await pressControl('Support');
  await typeText('Message', 'How deep should I squat?');
  await pressControl('Send');
  expect(await screen.findByText('Open')).toBeVisible();
});

test('Nearby without permission opens the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');
  await pressControl('Community', 'tab');
  await pressControl('Nearby', 'radio');
  await pressControl('Settings');
  expect(openSettings).toHaveBeenCalled();
});

test('auto-share passes the sentence and the link in one message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await setSwitch('Auto-share to Facebook', true);
  await openRoute('/workout/first-steps');
  await pressControl('Start');
  await pressControl('Finish');
  await pressControl('Finish');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith({
      message: expect.stringMatching(/^Completed First Steps – 1 min, 1-day streak http.*\/s\//),
    }),
  );
});
