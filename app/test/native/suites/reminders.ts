import { afterEach, beforeEach, describe, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { createPlanDocument } from '../../../../test/harness/documents';
import { expectNotifications, tapFirstNotification } from '../notifications';
import { createMemberDevice, openRoute, pressControl, renderApp, setSwitch } from '../render-app';

const DAILY_PLAN = createPlanDocument({
  date: '2027-01-04',
  time: '18:30',
  repeat: { weekdays: [0, 1, 2, 3, 4, 5, 6], lastDate: null, skippedDates: [] },
});

function expectDailyReminders(firstDayOfJanuary) {
  return expectNotifications(
    Array.from({ length: 50 }, (_, index) => ({
      content: { title: 'First Steps', body: 'Planned for 18:30. Ready?' },
      trigger: { channelId: 'reminder', date: new Date(2027, 0, firstDayOfJanuary + index, 18, 30).getTime() },
    })),
  );
}

describe('reminders of a daily plan', () => {
  let device;
  beforeEach(async () => {
    jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 4, 12).getTime());
    device = await createMemberDevice([DAILY_PLAN]);
    await renderApp(device);
    await pressControl('Profile', 'tab');
    await setSwitch('Reminders', true);
  });
  afterEach(() => Date.now.mockRestore());

  test('the next 50 are scheduled at the local time of the plan', () => expectDailyReminders(4));

  test("finishing the workout cancels today's", async () => {
    await openRoute('/workout/first-steps');
    await pressControl('Start');
    await pressControl('Finish');
    await pressControl('Finish');
    await expectDailyReminders(5);
  });

  test('switching them off cancels all', async () => {
    await expectDailyReminders(4);
    await setSwitch('Reminders', false);
    await expectNotifications([]);
  });

  test.each(['/profile', '/export'])('a tap on one leads from %s to the workouts', async (path) => {
    await openRoute(path);
    await tapFirstNotification();
    expect(await screen.findByText('My workouts')).toBeVisible();
  });

  test('a tap that starts the app opens the workouts', async () => {
    screen.unmount();
    await tapFirstNotification();
    await renderApp(device);
    expect(await screen.findByText('My workouts')).toBeVisible();
  });
});
