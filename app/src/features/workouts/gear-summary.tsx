import { listMissingGear } from '@workout/core/model/exercise';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCatalog } from '../../data/catalog';
import { useSetting } from '../../data/settings';
import type { ListedWorkout } from '../../data/workouts';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { describeGear } from '../exercises/own-gear';

/** Names the gear that `workout` needs, or the part of it that the member lacks, and leads to fitting it. */
export function GearSummary({ workout }: { workout: ListedWorkout }): ReactNode {
  const locale = useLocale();
  const { exercisesById } = useCatalog();
  const ownGear = useSetting('gear');
  const needs = [...new Set(workout.items.flatMap((item) => exercisesById.get(item.exerciseId)?.needs ?? []))];
  const missingGear = listMissingGear({ needs }, ownGear ?? []);
  if (missingGear.length === 0) return null;
  return (
    <ListCard>
      <ListRow
        title={locale.formatMessage('fit.title')}
        subtitle={locale.formatMessage(ownGear ? 'fit.missing' : 'fit.needs', {
          gear: describeGear(missingGear, locale),
        })}
        onPress={() => router.navigate(`/workout-fit/${workout.id}`)}
      />
    </ListCard>
  );
}
