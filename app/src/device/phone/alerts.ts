import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { AppState, Linking, Platform } from 'react-native';
import type { AlertChannel, Alerts, ScheduledAlert } from '../device';

// From Android 14, SCHEDULE_EXACT_ALARM is denied by default.
const ANDROID_14_API_LEVEL = 34;

async function requestPermission(channel: AlertChannel, channelName: string): Promise<boolean> {
  if (Platform.OS === 'android') {
    // Android shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(channel, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      enableVibrate: true,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replaceNotifications(channel: AlertChannel, alerts: readonly ScheduledAlert[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(channel)) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const [index, { at, title, body }] of alerts.entries()) {
    // iOS rejects a trigger date in the past.
    if (at < Date.now() + 1000) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: `${channel}-${index}`,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: channel },
    });
  }
}

export function createPhoneAlerts(): Alerts {
  Notifications.setNotificationHandler({
    handleNotification({ request }) {
      // Behind a full-screen video the app is in the foreground, but not active.
      const isShown = !request.identifier.startsWith('timer') || AppState.currentState !== 'active';
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });
  const queues = { timer: pLimit(1), reminder: pLimit(1) };
  const needsExactAlarmGrant = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  return {
    requestPermission,
    scheduleAlerts: (channel, alerts) => queues[channel](() => replaceNotifications(channel, alerts)),
    needsOpenApp: false,
    openExactAlarmSettings: needsExactAlarmGrant
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
  };
}
