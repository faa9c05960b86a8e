import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { AppState, Linking, Platform } from 'react-native';
import type { AlertChannel, Alerts, ScheduledAlert } from '../device';

// From Android 14, SCHEDULE_EXACT_ALARM is denied by default.
const ANDROID_14_API_LEVEL = 34;
// iOS rounds a trigger date down to a whole second, and rejects one that has passed.
const MIN_TRIGGER_DELAY_MS = 1500;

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

function getChannel({ identifier }: Notifications.NotificationRequest): AlertChannel {
  return identifier.startsWith('timer') ? 'timer' : 'reminder';
}

/** Overwrites by identifier before it cancels, so that a suspension midway does not leave `channel` empty. */
async function replaceNotifications(channel: AlertChannel, alerts: readonly ScheduledAlert[]): Promise<void> {
  const identifiers: string[] = [];
  for (const [index, { at, title, body }] of alerts.entries()) {
    if (at < Date.now() + MIN_TRIGGER_DELAY_MS) continue;
    const identifier = await Notifications.scheduleNotificationAsync({
      identifier: `${channel}-${index}`,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: channel },
    });
    identifiers.push(identifier);
  }
  for (const request of await Notifications.getAllScheduledNotificationsAsync()) {
    const isObsolete = getChannel(request) === channel && !identifiers.includes(request.identifier);
    if (isObsolete) await Notifications.cancelScheduledNotificationAsync(request.identifier);
  }
}

function subscribeToTaps(listener: (channel: AlertChannel) => void): () => void {
  function reportTap({ notification }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap again.
    Notifications.clearLastNotificationResponse();
    listener(getChannel(notification.request));
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportTap(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createPhoneAlerts(): Alerts {
  Notifications.setNotificationHandler({
    handleNotification({ request }) {
      // Behind a full-screen video the app is in the foreground, but not active.
      const isShown = getChannel(request) !== 'timer' || AppState.currentState !== 'active';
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
    subscribeToTaps,
    needsOpenApp: false,
    openExactAlarmSettings: needsExactAlarmGrant
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
  };
}
