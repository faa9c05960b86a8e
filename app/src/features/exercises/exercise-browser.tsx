import type { FlashListRef } from '@shopify/flash-list';
import { EQUIPMENT, MUSCLES, type Equipment, type ExerciseSummary, type Muscle } from '@workout/core/model/exercise';
import { createSearchIndex, searchExercises } from '@workout/core/model/exercise-search';
import memoizeOne from 'memoize-one';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppData } from '../../data/app-data';
import { useCatalog } from '../../data/catalog';
import { saveSetting, useSetting } from '../../data/settings';
import { ChipRow } from '../../ui/chip-row';
import { useLocale } from '../../ui/locale';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { layout } from '../../ui/theme';
import { useRunWrite } from '../../ui/toast';
import { VirtualList } from '../../ui/virtual-list';
import { describeExercise, ExerciseRow } from './exercise-row';
import { GearFilterChip } from './own-gear';

const getSearchIndex = memoizeOne(createSearchIndex);

interface ExerciseBrowserProps {
  /** If set, pressing a row selects it instead of opening it. */
  picker?: { selectedIds: readonly string[]; onToggle: (exerciseId: string) => void };
}

export function ExerciseBrowser({ picker }: ExerciseBrowserProps): ReactNode {
  const data = useAppData();
  const runWrite = useRunWrite();
  const locale = useLocale();
  const { formatMessage } = locale;
  const [query, setQuery] = useState('');
  const [muscles, setMuscles] = useState<Muscle[]>([]);
  const [equipment, setEquipment] = useState<Equipment[]>([]);
  const isGearFilterOn = useSetting('isGearFilterOn') ?? false;
  const ownGear = useSetting('gear');
  const searchIndex = getSearchIndex(useCatalog().exercises, locale.language);
  const exercises = searchExercises(searchIndex, {
    query,
    muscles,
    equipment,
    ownGear: isGearFilterOn ? (ownGear ?? []) : undefined,
  });

  const listRef = useRef<FlashListRef<ExerciseSummary>>(null);
  useEffect(() => listRef.current?.scrollToTop(), [query, muscles, equipment, isGearFilterOn]);

  function clearGearFilter(): void {
    if (isGearFilterOn) runWrite(() => saveSetting(data, 'isGearFilterOn', false));
  }

  function clearFilters(): void {
    setQuery('');
    setMuscles([]);
    setEquipment([]);
    clearGearFilter();
  }

  return (
    <>
      <SearchField
        label={formatMessage('exercises.search', { count: searchIndex.length })}
        value={query}
        onChange={setQuery}
      />
      <ChipRow
        anyLabel={formatMessage('exercises.allMuscles')}
        values={MUSCLES}
        getLabel={(muscle) => formatMessage(`muscle.${muscle}`)}
        selection={muscles}
        onChange={setMuscles}
      />
      <ChipRow
        anyLabel={formatMessage('exercises.anyEquipment')}
        values={EQUIPMENT}
        getLabel={(kind) => formatMessage(`equipment.${kind}`)}
        selection={equipment}
        onChange={setEquipment}
        extraFilter={{ control: <GearFilterChip />, isOn: isGearFilterOn, onClear: clearGearFilter }}
      />
      <View style={styles.list}>
        <VirtualList
          ref={listRef}
          data={exercises}
          // Without a keyExtractor, each keystroke updates the rows instead of remounting them.
          drawDistance={60}
          contentContainerStyle={layout.list}
          ListEmptyComponent={
            <EmptyState
              icon="search"
              title={formatMessage('exercises.noMatches')}
              action={{ label: formatMessage('exercises.clear'), onPress: clearFilters }}
            />
          }
          renderItem={({ item: exercise, index }) => (
            <ExerciseRow
              position={{ isFirst: index === 0, isLast: index === exercises.length - 1 }}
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
