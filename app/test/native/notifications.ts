import { expect } from '@jest/globals';
import { act, waitFor } from '@testing-library/react-native';
import { getAllScheduledNotificationsAsync, simulateTap } from 'expo-notifications';

export function expectNotifications(expected) {
  return waitFor(async () => expect(await getAllScheduledNotificationsAsync()).toMatchObject(expected));
}

export async function tapFirstNotification() {
  const [request] = await getAllScheduledNotificationsAsync();
  await act(async () => simulateTap(request));
}
