import type { AlertChannel, Alerts, ScheduledAlert } from '../device';

// A longer timeout overflows and fires at once.
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

async function showNotification(channel: AlertChannel, { title, body }: ScheduledAlert): Promise<void> {
  const isTimer = channel === 'timer';
  if ((isTimer && !document.hidden) || Notification.permission !== 'granted') return;
  // Mobile browsers show notifications only through a service worker. The page plays the sound of a timer itself.
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.showNotification(title, { body, tag: isTimer ? channel : title, silent: isTimer });
}

/** A page cannot schedule a notification, so an alert appears only while the browser keeps the tab running. */
export function createBrowserAlerts(): Alerts {
  const timeoutIds: Record<AlertChannel, number[]> = { timer: [], reminder: [] };
  return {
    needsOpenApp: true,
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    scheduleAlerts(channel, alerts) {
      timeoutIds[channel].forEach((timeoutId) => window.clearTimeout(timeoutId));
      timeoutIds[channel] = alerts
        .filter((alert) => alert.at - Date.now() < MAX_TIMEOUT_MS)
        .map((alert) => window.setTimeout(() => void showNotification(channel, alert), alert.at - Date.now()));
      return Promise.resolve();
    },
  };
}
