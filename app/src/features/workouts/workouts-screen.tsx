import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWorkouts } from '../../data/workouts';
import { Button } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { ScrollPage, SectionHeader, TabScreen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { useOpenAsMember } from '../sign-in/member-action';
import { FreeSessionButton } from './free-session-button';
import { ReadyMadeList } from './ready-made-list';
import { TodayCard } from './today-card';
import { WorkoutRow } from './workout-row';

export function WorkoutsScreen(): ReactNode {
  const { formatMessage } = useLocale();
  const openAsMember = useOpenAsMember();
  const ownWorkouts = useWorkouts().filter((workout) => !workout.readyMade);
  return (
    <TabScreen title={formatMessage('workouts.title')}>
      <ScrollPage>
        <TodayCard />
        <SectionHeader title={formatMessage('workouts.readyMade')} />
        <ReadyMadeList />
        <SectionHeader
          title={formatMessage('workouts.mine')}
          action={
            <Button
              variant="link"
              icon="add"
              label={formatMessage('workouts.new')}
              onPress={() => openAsMember('/workout-editor')}
            />
          }
        />
        <ListCard>
          {ownWorkouts.length === 0 && (
            <EmptyState
              icon="workouts"
              title={formatMessage('workouts.empty')}
              message={formatMessage('workouts.emptyHint')}
            />
          )}
          {ownWorkouts.map((workout) => (
            <WorkoutRow key={workout.id} workout={workout} onPress={() => router.navigate(`/workout/${workout.id}`)} />
          ))}
        </ListCard>
        <FreeSessionButton />
      </ScrollPage>
    </TabScreen>
  );
}
