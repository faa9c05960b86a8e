import { DEFAULT_REMINDER_TIME, listReminders } from '@workout/core/model/reminders';
import { useEffect, type ReactNode } from 'react';
import { useAppData, useDevice } from '../../data/app-data';
import { useClock, useToday } from '../../data/clock';
import { usePlans } from '../../data/plans';
import { useCompletedSessions } from '../../data/sessions';
import { savePreference, usePreference } from '../../data/settings';
import { useWorkouts } from '../../data/workouts';
import type { Alerts } from '../../device/device';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { SwitchRow } from '../../ui/switch-row';
import { useRunWrite } from '../../ui/toast';

const ZONE_CHECK_INTERVAL_MS = 60_000;

function ScheduledReminders({ alerts }: { alerts: Alerts }): null {
  const { formatMessage, formatTime } = useLocale();
  const plans = usePlans();
  const sessions = useCompletedSessions();
  const workouts = useWorkouts();
  const today = useToday();
  // A plan has a wall-clock time, so its instant moves when the member travels.
  const zoneOffset = useClock(ZONE_CHECK_INTERVAL_MS, (now) => new Date(now).getTimezoneOffset());

  useEffect(() => {
    const reminders = listReminders(plans, sessions, Date.now()).map(({ plan, at }) => ({
      at,
      title: workouts.find(({ id }) => id === plan.workoutId)?.title ?? plan.workoutTitle,
      body: plan.time
        ? formatMessage('reminders.at', { time: formatTime(plan.time) })
        : formatMessage('reminders.today'),
    }));
    void alerts.scheduleAlerts('reminder', reminders);
  }, [alerts, plans, sessions, workouts, today, zoneOffset, formatMessage, formatTime]);
  return null;
}

/** Draws nothing. It keeps the pending reminders equal to the next plans. */
export function Reminders(): ReactNode {
  const { alerts } = useDevice();
  return usePreference('areRemindersOn') && alerts && <ScheduledReminders alerts={alerts} />;
}

export function RemindersSwitch(): ReactNode {
  const data = useAppData();
  const runWrite = useRunWrite();
  const { formatMessage, formatTime } = useLocale();
  const isOn = usePreference('areRemindersOn') ?? false;
  const { alerts, openAppSettings } = data.device;
  const title = formatMessage('reminders.title');

  // Not an effect's clean-up, which would also run when Android destroys the activity.
  async function disableReminders({ scheduleAlerts }: Alerts): Promise<void> {
    await savePreference(data, 'areRemindersOn', false);
    await scheduleAlerts('reminder', []);
  }

  async function enableReminders({ requestPermission }: Alerts): Promise<void> {
    if (await requestPermission('reminder', title)) return savePreference(data, 'areRemindersOn', true);
    showDialog({
      title,
      message: formatMessage('reminders.denied'),
      actions: [
        { label: formatMessage(openAppSettings ? 'alerts.openSettings' : 'common.done'), onPress: openAppSettings },
      ],
    });
  }

  if (!alerts) return null;
  const hint = formatMessage('reminders.hint', { time: formatTime(DEFAULT_REMINDER_TIME) });
  return (
    <SwitchRow
      label={title}
      hint={alerts.needsOpenApp ? `${hint} ${formatMessage('reminders.needsOpenTab')}` : hint}
      isOn={isOn}
      onChange={(shouldRemind) => runWrite(() => (shouldRemind ? enableReminders(alerts) : disableReminders(alerts)))}
    />
  );
}
