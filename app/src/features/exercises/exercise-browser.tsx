import { EQUIPMENT, MUSCLES, type ExerciseSummary } from '@workout/core/model/exercise';
import { createSearchIndex, searchExercises, type ExerciseFilter } from '@workout/core/model/exercise-search';
import { sortForSwap } from '@workout/core/model/workout-fit';
import memoizeOne from 'memoize-one';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../data/catalog';
import { useSetting } from '../../data/settings';
import { ChipRow } from '../../ui/chip-row';
import { getRowPosition } from '../../ui/list-row';
import { useLocale, type Locale } from '../../ui/locale';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { layout } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import type { VirtualListHandle } from '../../ui/virtual-list-props';
import { useSaveSetting } from '../choices/use-save-choice';
import { describeExercise, ExerciseRow } from './exercise-row';
import { FirstWorkoutHint } from './first-workout-hint';
import { GearFilterChip } from './own-gear';

const EMPTY_FILTER: ExerciseFilter = { query: '', muscles: [], equipment: [] };
const getSearchIndex = memoizeOne((exercises: ExerciseSummary[], locale: Locale) =>
  createSearchIndex(exercises, locale.language, (exercise) => describeExercise(exercise, locale)),
);

interface ExerciseBrowserProps {
  /** If set, pressing a row selects it instead of opening it. */
  picker?: {
    selectedIds: readonly string[];
    onToggle: (exerciseId: string) => void;
    replacedExercise?: ExerciseSummary;
  };
}

export function ExerciseBrowser({ picker }: ExerciseBrowserProps): ReactNode {
  const saveSetting = useSaveSetting();
  const locale = useLocale();
  const { formatMessage } = locale;
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const isGearFilterOn = useSetting('isGearFilterOn') ?? false;
  const ownGear = useSetting('gear');
  const searchIndex = getSearchIndex(useCatalog().exercises, locale);
  const matches = searchExercises(searchIndex, { ...filter, ownGear: isGearFilterOn ? (ownGear ?? []) : undefined });
  const replacedExercise = filter.query === '' ? picker?.replacedExercise : undefined;
  const exercises = replacedExercise ? sortForSwap(replacedExercise, matches) : matches;

  const listRef = useRef<VirtualListHandle>(null);

  function changeFilter(changes: Partial<ExerciseFilter>): void {
    setFilter((current) => ({ ...current, ...changes }));
    listRef.current?.scrollToTop();
  }

  function clearGearFilter(): void {
    if (isGearFilterOn) saveSetting('isGearFilterOn', false);
  }

  function clearFilters(): void {
    changeFilter(EMPTY_FILTER);
    clearGearFilter();
  }

  return (
    <>
      <SearchField
        label={formatMessage('exercises.search', { count: searchIndex.length })}
        value={filter.query}
        onChange={(query) => changeFilter({ query })}
      />
      <ChipRow
        anyLabel={formatMessage('exercises.allMuscles')}
        values={MUSCLES}
        getLabel={(muscle) => formatMessage(`muscle.${muscle}`)}
        selection={filter.muscles}
        onChange={(muscles) => changeFilter({ muscles })}
      />
      <ChipRow
        anyLabel={formatMessage('exercises.anyEquipment')}
        values={EQUIPMENT}
        getLabel={(kind) => formatMessage(`equipment.${kind}`)}
        selection={filter.equipment}
        onChange={(equipment) => changeFilter({ equipment })}
        extraFilter={{ control: <GearFilterChip />, isOn: isGearFilterOn, onClear: clearGearFilter }}
      />
      <View style={styles.list}>
        <VirtualList
          ref={listRef}
          // Without a keyExtractor, each keystroke updates the rows instead of remounting them.
          data={exercises}
          contentContainerStyle={layout.list}
          ListHeaderComponent={picker || filter !== EMPTY_FILTER ? undefined : <FirstWorkoutHint />}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={formatMessage('exercises.noMatches')}
              action={{ label: formatMessage('exercises.clear'), onPress: clearFilters }}
            />
          }
          renderItem={({ item: exercise, index }) => (
            <ExerciseRow
              position={getRowPosition(index, exercises)}
              exerciseId={exercise.id}
              subtitle={describeExercise(exercise, locale)}
              selection={picker && { role: 'checkbox', isSelected: picker.selectedIds.includes(exercise.id) }}
              onPress={picker && (() => picker.onToggle(exercise.id))}
            />
          )}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginTop: 6 },
});
