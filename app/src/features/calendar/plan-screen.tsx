import { getWeek, getWeekday, listDates, parseCalendarDate } from '@workout/core/model/local-date';
import type { Plan } from '@workout/core/model/plan';
import type { PlanSelection } from '@workout/core/model/plan-changes';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountRecords, useDevice } from '../../data/app-data';
import { useToday } from '../../data/clock';
import { changePlans } from '../../data/plans';
import { useWorkout } from '../../data/workouts';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { ChipGroup, toggleValue } from '../../ui/chip-row';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { SwitchRow } from '../../ui/switch-row';
import { useColors } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useRunAsMember } from '../sign-in/member-action';
import { WorkoutRow } from '../workouts/workout-row';
import { WorkoutSheet } from '../workouts/workout-sheet';
import { MonthGrid } from './month-grid';
import { RemindersSwitch } from './reminders';

const DEFAULT_TIME = '18:00';

function WeekdayField({
  weekdays,
  onChange,
}: {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}): ReactNode {
  const { formatMessage, formatDate } = useLocale();
  const dates = listDates(getWeek(useToday(), useDevice().locale.firstWeekday));
  return (
    <ChipGroup
      role="checkbox"
      label={formatMessage('plan.weekdays')}
      values={dates}
      getLabel={(date) => formatDate(date, { weekday: 'short' })}
      selection={dates.filter((date) => weekdays.includes(getWeekday(date)))}
      onPress={(date) => onChange(toggleValue(weekdays, getWeekday(date)))}
    />
  );
}

/** Creates a plan. With `id`, it replaces the day `date` of that plan, or its series from that day on. */
export function PlanScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; date?: string; scope?: string; workoutId?: string }>();
  const { formatMessage, formatDate, formatTime } = useLocale();
  const { TimeField } = useDevice();
  const colors = useColors();
  const runAsMember = useRunAsMember();
  const today = useToday();
  const existingPlan = useAccountRecords((records) => records.plan[params.id ?? '']);
  const existingRepeat = params.scope === 'series' ? existingPlan?.repeat : undefined;

  const requestedDate = parseCalendarDate(params.date, today);
  const [date, setDate] = useState(requestedDate > today ? requestedDate : today);
  const [time, setTime] = useState(existingPlan?.time ?? null);
  const [weekdays, setWeekdays] = useState(existingRepeat?.weekdays ?? []);
  const [workoutId, setWorkoutId] = useState(existingPlan?.workoutId ?? params.workoutId);
  const workout = useWorkout(workoutId);
  const [isPicking, setIsPicking] = useState(!workout);

  function selectReplacedDays(id: string): PlanSelection {
    if (!existingRepeat) return { id, date: requestedDate, scope: 'day' };
    return { id, date: date < requestedDate ? date : requestedDate, scope: 'series' };
  }

  function submitPlan(): void {
    if (!workout) return setIsPicking(true);
    const repeat =
      weekdays.length > 0 ? { weekdays, lastDate: null, skippedDates: existingRepeat?.skippedDates ?? [] } : undefined;
    const plan: Plan = { workoutId: workout.id, workoutTitle: workout.title, date, time, repeat };
    runAsMember(async (account) => {
      await changePlans(account, { plan, removedDays: params.id ? selectReplacedDays(params.id) : undefined });
      showToast(
        formatMessage(repeat ? 'plan.seriesSaved' : 'plan.saved', {
          date: formatDate(date, { month: 'long', day: 'numeric' }),
        }),
      );
      goBack();
    });
  }

  const editTitleId = existingRepeat ? 'plan.editSeries' : 'plan.moveTitle';
  return (
    <StackScreen
      title={formatMessage(existingPlan ? editTitleId : 'plan.title')}
      footer={<Button label={formatMessage('common.save')} onPress={submitPlan} />}
    >
      <ScrollPage>
        <ListCard>
          {workout ? (
            <WorkoutRow workout={workout} onPress={() => setIsPicking(true)} />
          ) : (
            <ListRow title={formatMessage('plan.chooseWorkout')} onPress={() => setIsPicking(true)} />
          )}
        </ListCard>
        <MonthGrid selectedDate={date} minDate={today} onSelect={setDate} />
        <Card style={styles.options}>
          <SwitchRow
            label={formatMessage('plan.setTime')}
            isOn={time !== null}
            onChange={(isOn) => setTime(isOn ? DEFAULT_TIME : null)}
          />
          {time !== null && (
            <TimeField
              label={formatMessage('plan.time')}
              value={time}
              formattedValue={formatTime(time)}
              colors={colors}
              onChange={setTime}
            />
          )}
          <SwitchRow
            label={formatMessage('plan.repeat')}
            isOn={weekdays.length > 0}
            onChange={(isOn) => setWeekdays(isOn ? [getWeekday(date)] : [])}
          />
          {weekdays.length > 0 && <WeekdayField weekdays={weekdays} onChange={setWeekdays} />}
          <RemindersSwitch />
        </Card>
      </ScrollPage>
      {isPicking && <WorkoutSheet selectedId={workoutId} onPick={setWorkoutId} onClose={() => setIsPicking(false)} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ options: { paddingVertical: 8, gap: 6 } });
