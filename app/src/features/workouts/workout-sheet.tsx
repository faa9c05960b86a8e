import type { ReactNode } from 'react';
import { useWorkouts } from '../../data/workouts';
import { useLocale } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { WorkoutRow } from './workout-row';

interface WorkoutSheetProps {
  selectedId?: string;
  onPick: (workoutId: string) => void;
  /** Also called before `onPick`. */
  onClose: () => void;
  /** Shown above the workouts. */
  children?: ReactNode;
}

export function WorkoutSheet({ selectedId, onPick, onClose, children }: WorkoutSheetProps): ReactNode {
  const workouts = useWorkouts();
  return (
    <Sheet title={useLocale().formatMessage('plan.chooseWorkout')} onClose={onClose}>
      {children}
      {workouts.map((workout) => (
        <WorkoutRow
          key={workout.id}
          workout={workout}
          selection={{ role: 'radio', isSelected: workout.id === selectedId }}
          onPress={() => {
            onClose();
            onPick(workout.id);
          }}
        />
      ))}
    </Sheet>
  );
}
