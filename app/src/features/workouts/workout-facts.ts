import { listSupersetIndexes } from '@workout/core/model/superset';
import { createCopyTitle, estimateWorkoutMinutes, type WorkoutItem } from '@workout/core/model/workout';
import { useCatalog } from '../../data/catalog';
import type { WorkoutContent } from '../../data/workouts';
import { useLocale, type Locale } from '../../ui/locale';

interface WorkoutFacts {
  /** Such as "6 exercises · 45 min". */
  describeWorkout: (workout: WorkoutContent) => string;
  /** Such as "3 × 10 per side · rest 60 s". */
  describeItem: (item: WorkoutItem, allItems: readonly WorkoutItem[]) => string;
  formatCopyTitle: (title: string, messageId?: 'workout.copyTitle' | 'fit.copyTitle') => string;
}

/** Returns a text such as "Superset 1/2", or undefined if `item` is in no superset. */
export function describeSuperset<Item extends { isSupersetWithNext?: boolean }>(
  item: Item,
  allItems: readonly Item[],
  { formatMessage }: Locale,
): string | undefined {
  const itemIndex = allItems.indexOf(item);
  const indexes = listSupersetIndexes(allItems, itemIndex);
  return indexes.length > 1
    ? `${formatMessage('superset.title')} ${indexes.indexOf(itemIndex) + 1}/${indexes.length}`
    : undefined;
}

export function useWorkoutFacts(): WorkoutFacts {
  const { exercisesById } = useCatalog();
  const locale = useLocale();
  const { formatMessage } = locale;
  const isPerSide = (exerciseId: string): boolean => exercisesById.get(exerciseId)?.isPerSide ?? false;
  return {
    describeWorkout({ items }) {
      const minutes = estimateWorkoutMinutes(items, isPerSide);
      return `${formatMessage('workout.exerciseCount', { count: items.length })} · ${formatMessage('unit.minutes', { minutes })}`;
    },
    describeItem(item, allItems) {
      const { exerciseId, sets, reps, durationSec, restSec, isSupersetWithNext } = item;
      const target = `${sets} × ${durationSec === undefined ? reps : formatMessage('unit.seconds', { seconds: durationSec })}`;
      const fullTarget = isPerSide(exerciseId) ? formatMessage('workout.perSide', { target }) : target;
      const parts = [
        describeSuperset(item, allItems, locale),
        item.includesWarmUps ? formatMessage('workout.withWarmUps', { target: fullTarget }) : fullTarget,
        restSec > 0 && !isSupersetWithNext && formatMessage('workout.rest', { seconds: restSec }),
      ];
      return parts.filter(Boolean).join(' · ');
    },
    formatCopyTitle: (title, messageId = 'workout.copyTitle') =>
      createCopyTitle(title, (text) => formatMessage(messageId, { title: text })),
  };
}
