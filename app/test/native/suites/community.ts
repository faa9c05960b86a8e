import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import { createMemberDevice, openRoute, pressControl, renderApp, setSwitch, typeText } from '../render-app';

describe('community', () => {
  beforeEach(async () => {
    await renderApp(await createMemberDevice());
    await pressControl('Profile', 'tab');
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
});
