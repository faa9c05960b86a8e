import type { History } from '@workout/core/history/read-history';
import { countSets } from '@workout/core/model/session';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ImportRecords } from '../../data/import/import-ids';
import { planImport, type ImportPlan } from '../../data/import/import-plan';
import { runImport } from '../../data/import/imports';
import { Button } from '../../ui/button';
import { getRowPosition, ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { ProgressBar } from '../../ui/progress-bar';
import { StackScreen } from '../../ui/screen';
import { StatCards } from '../../ui/stat-cards';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { ExercisePicker } from '../exercises/exercise-picker';
import { useExerciseNames } from '../exercises/exercise-row';
import { Thumbnail } from '../exercises/thumbnail';
import { useRunAsMember } from '../sign-in/member-action';
import { ProblemList } from './problem-list';

function PlanSummary({ plan, history }: { plan: ImportPlan; history: History }): ReactNode {
  const { formatMessage, formatNumber } = useLocale();
  const setCount = [...plan.sessions.values()].reduce((total, session) => total + countSets(session), 0);
  return (
    <View style={layout.listHeader}>
      <StatCards
        stats={[
          {
            label: formatMessage('import.sessions', { count: plan.sessions.size }),
            value: formatNumber(plan.sessions.size),
          },
          { label: formatMessage('summary.sets', { count: setCount }), value: formatNumber(setCount) },
        ]}
      />
      {plan.duplicateCount > 0 && <Text>{formatMessage('import.duplicates', { count: plan.duplicateCount })}</Text>}
      <ProblemList problems={history.problems} />
      {plan.sessions.size > 0 && <Text color="mutedText">{formatMessage('import.checkMatches')}</Text>}
    </View>
  );
}

export interface PreviewInput {
  history: History;
  /** A snapshot, so that the plan is not recomputed for every batch that the import writes. */
  records: ImportRecords;
}

export function ImportPreview({ history, records, onClose }: PreviewInput & { onClose: () => void }): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const getExerciseName = useExerciseNames();
  const [corrections, setCorrections] = useState(new Map<string, string>());
  const [nameToCorrect, setNameToCorrect] = useState<string>();
  const [progress, setProgress] = useState<number>();
  const plan = planImport(history.sessions, {
    records,
    corrections,
    defaultTitle: formatMessage('workouts.freeSession'),
  });
  const matches = plan.sessions.size > 0 ? [...plan.exerciseIds] : [];

  function startImport(): void {
    runAsMember((account) =>
      runImport(account, plan, setProgress)
        .then(onClose)
        .finally(() => setProgress(undefined)),
    );
  }

  return (
    <StackScreen
      title={formatMessage('import.title')}
      onClose={onClose}
      footer={
        progress === undefined ? (
          <Button label={formatMessage('import.start')} isDisabled={plan.sessions.size === 0} onPress={startImport} />
        ) : (
          <ProgressBar label={formatMessage('import.title')} fraction={progress} />
        )
      }
    >
      <VirtualList
        data={matches}
        contentContainerStyle={layout.list}
        ListHeaderComponent={<PlanSummary plan={plan} history={history} />}
        renderItem={({ item: [name, exerciseId], index }) => (
          <ListRow
            position={getRowPosition(index, matches)}
            title={name}
            subtitle={
              plan.customExercises.has(exerciseId) ? formatMessage('customExercise.new') : getExerciseName(exerciseId)
            }
            leading={<Thumbnail exerciseId={exerciseId} />}
            isDisabled={progress !== undefined}
            onPress={() => setNameToCorrect(name)}
          />
        )}
      />
      {nameToCorrect !== undefined && (
        <ExercisePicker
          purpose="swap"
          maxCount={1}
          onPick={([item]) => item && setCorrections(new Map(corrections).set(nameToCorrect, item.exerciseId))}
          onClose={() => setNameToCorrect(undefined)}
        />
      )}
    </StackScreen>
  );
}
