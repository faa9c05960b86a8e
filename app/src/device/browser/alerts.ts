import type { Alerts, ScheduledAlert } from '../device';

async function showNotification({ title, body }: ScheduledAlert): Promise<void> {
  if (!document.hidden || Notification.permission !== 'granted') return;
  // Mobile browsers show notifications only through a service worker. The page plays the sound itself.
  const registration = await navigator.serviceWorker.getRegistration();
  await registration?.showNotification(title, { body, tag: 'timer', silent: true });
}

/** A page cannot schedule a notification, so an alert appears only while the browser keeps the tab running. */
export function createBrowserAlerts(): Alerts {
  let timeoutIds: number[] = [];
  return {
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    scheduleAlerts(alerts) {
      timeoutIds.forEach((timeoutId) => window.clearTimeout(timeoutId));
      timeoutIds = alerts.map((alert) => window.setTimeout(() => void showNotification(alert), alert.at - Date.now()));
      return Promise.resolve();
    },
  };
}
