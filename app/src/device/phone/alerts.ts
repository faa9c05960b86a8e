import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { AppState, Linking, Platform } from 'react-native';
import type { Alerts, ScheduledAlert } from '../device';

const CHANNEL_ID = 'timer';
// A timed set has at most three alerts: the end of each side, and the end of the rest after it.
const NOTIFICATION_IDS = ['timer-0', 'timer-1', 'timer-2'];
// From Android 14, SCHEDULE_EXACT_ALARM is denied by default.
const ANDROID_14_API_LEVEL = 34;

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    // Android shows the permission prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Workout Exercise',
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      enableVibrate: true,
    });
  }
  return (await Notifications.requestPermissionsAsync()).granted;
}

async function replaceNotifications(alerts: readonly ScheduledAlert[]): Promise<void> {
  for (const [index, identifier] of NOTIFICATION_IDS.entries()) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    const alert = alerts[index];
    // iOS rejects a trigger date in the past.
    if (!alert || alert.at < Date.now() + 1000) continue;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title: alert.title, body: alert.body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: alert.at, channelId: CHANNEL_ID },
    });
  }
}

export function createPhoneAlerts(): Alerts {
  Notifications.setNotificationHandler({
    handleNotification() {
      // An active app plays its own cue. Behind a full-screen video it is in the foreground, but not active.
      const isShown = AppState.currentState !== 'active';
      return Promise.resolve({
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      });
    },
  });
  const runExclusively = pLimit(1);
  const needsExactAlarmGrant = Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
  return {
    requestPermission,
    scheduleAlerts: (alerts) => runExclusively(() => replaceNotifications(alerts)),
    openExactAlarmSettings: needsExactAlarmGrant
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
  };
}
