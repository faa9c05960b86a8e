import { LocalDateSchema } from '@workout/core/model/local-date';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { useDevice } from '../../data/app-data';
import { useToday } from '../../data/clock';
import { savePlan, usePlans } from '../../data/plans';
import { useWorkouts } from '../../data/workouts';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { goBack } from '../../ui/navigation';
import { ScrollPage, StackScreen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { SwitchRow } from '../../ui/switch-row';
import { useColors } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { useRunAsMember } from '../sign-in/member-action';
import { WorkoutRow } from '../workouts/workout-row';
import { MonthGrid } from './month-grid';

const DEFAULT_TIME = '18:00';

/** Creates a plan, or moves the plan that `id` names. */
export function PlanScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; date?: string; workoutId?: string }>();
  const { formatMessage, formatDate, formatTime } = useLocale();
  const { TimeField } = useDevice();
  const colors = useColors();
  const runAsMember = useRunAsMember();
  const today = useToday();
  const workouts = useWorkouts();
  const existingPlan = usePlans().find((plan) => plan.id === params.id);

  const requestedDate = existingPlan?.date ?? params.date;
  const [date, setDate] = useState(
    v.is(LocalDateSchema, requestedDate) && requestedDate > today ? requestedDate : today,
  );
  const [time, setTime] = useState(existingPlan?.time ?? null);
  const [workoutId, setWorkoutId] = useState(existingPlan?.workoutId ?? params.workoutId);
  const workout = workouts.find(({ id }) => id === workoutId);
  const [isPicking, setIsPicking] = useState(!workout);

  function submitPlan(): void {
    if (!workout) return setIsPicking(true);
    runAsMember(async (account) => {
      await savePlan(account, { workoutId: workout.id, workoutTitle: workout.title, date, time }, params.id);
      showToast(formatMessage('plan.saved', { date: formatDate(date, { month: 'long', day: 'numeric' }) }));
      goBack();
    });
  }

  return (
    <StackScreen
      title={formatMessage(existingPlan ? 'plan.moveTitle' : 'plan.title')}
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
        <Card style={styles.timeCard}>
          <SwitchRow
            label={formatMessage('plan.setTime')}
            isOn={time !== null}
            onChange={(isOn) => setTime(isOn ? DEFAULT_TIME : null)}
          >
            {time !== null && (
              <TimeField
                label={formatMessage('plan.time')}
                value={time}
                formattedValue={formatTime(time)}
                colors={colors}
                onChange={setTime}
              />
            )}
          </SwitchRow>
        </Card>
      </ScrollPage>
      {isPicking && (
        <Sheet title={formatMessage('plan.chooseWorkout')} onClose={() => setIsPicking(false)}>
          {workouts.map((option) => (
            <WorkoutRow
              key={option.id}
              workout={option}
              selection={{ role: 'radio', isSelected: option.id === workoutId }}
              onPress={() => {
                setWorkoutId(option.id);
                setIsPicking(false);
              }}
            />
          ))}
        </Sheet>
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ timeCard: { paddingVertical: 8 } });
