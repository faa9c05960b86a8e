import { addLocalDays, getWeek, isInDateRange } from '@workout/core/model/local-date';
import type { Session } from '@workout/core/model/session';
import { countSetsByMuscle, sumVolume } from '@workout/core/model/training-volume';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../data/app-data';
import { useCatalog } from '../../data/catalog';
import { useToday } from '../../data/clock';
import { useCompletedSessions } from '../../data/sessions';
import { useWeightUnit } from '../../data/settings';
import { IconButton } from '../../ui/button';
import { Card, Separator } from '../../ui/card';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { layout, useColors } from '../../ui/theme';
import { BarChart } from './bar-chart';

const WEEK_COUNT = 6;

function MuscleSets({ sessions }: { sessions: readonly Session[] }): ReactNode {
  const colors = useColors();
  const { formatMessage } = useLocale();
  const rows = countSetsByMuscle(sessions, useCatalog().exercisesById);
  const maxCount = rows[0]?.setCount;
  if (!maxCount) return <Text color="mutedText">{formatMessage('progress.emptyWeek')}</Text>;
  return rows.map(({ muscle, setCount }) => (
    <View
      key={muscle}
      accessible
      role="img"
      aria-label={`${formatMessage(`muscle.${muscle}`)}: ${formatMessage('unit.sets', { count: setCount })}`}
      style={layout.row}
    >
      <Text variant="caption" style={styles.muscleName}>
        {formatMessage(`muscle.${muscle}`)}
      </Text>
      <View style={[styles.muscleBar, { width: `${(45 * setCount) / maxCount}%`, backgroundColor: colors.accent }]} />
      <Text variant="label">{setCount}</Text>
    </View>
  ));
}

export function WeeklyProgress(): ReactNode {
  const { formatMessage, formatDate, formatGroupedNumber } = useLocale();
  const { firstWeekday } = useDevice().locale;
  const { exercisesById } = useCatalog();
  const allSessions = useCompletedSessions();
  const unit = useWeightUnit();
  const today = useToday();
  const [weeksAgo, setWeeksAgo] = useState(0);

  const firstBarWeeksAgo = weeksAgo - (weeksAgo % WEEK_COUNT) + WEEK_COUNT - 1;
  const weeks = Array.from({ length: WEEK_COUNT }, (_, index) => {
    const range = getWeek(addLocalDays(today, -7 * (firstBarWeeksAgo - index)), firstWeekday);
    const sessions = allSessions.filter((session) => isInDateRange(session.localDate, range));
    const value = sumVolume(sessions, exercisesById, unit);
    const label = formatDate(range.firstDate, { day: 'numeric', month: 'numeric' });
    return {
      ...range,
      sessions,
      label,
      value,
      valueText: `${formatGroupedNumber(value)} ${formatMessage(`unit.${unit}`)}`,
    };
  });
  const selectedIndex = firstBarWeeksAgo - weeksAgo;
  const week = weeks[selectedIndex];
  if (!week) return null;

  return (
    <Card>
      <View style={[layout.row, styles.weekHeader]}>
        <IconButton
          icon="back"
          label={formatMessage('progress.previousWeek')}
          onPress={() => setWeeksAgo(weeksAgo + 1)}
        />
        <Text role="heading" aria-live="polite" variant="strong" style={[layout.fill, layout.centeredText]}>
          {weeksAgo === 0
            ? formatMessage('progress.thisWeek')
            : formatMessage('progress.weekOf', {
                date: formatDate(week.firstDate, { day: 'numeric', month: 'short', year: 'numeric' }),
              })}
        </Text>
        <IconButton
          icon="forward"
          label={formatMessage('progress.nextWeek')}
          isDisabled={weeksAgo === 0}
          onPress={() => setWeeksAgo(weeksAgo - 1)}
        />
      </View>
      <View>
        <Text variant="title">{week.valueText}</Text>
        <Text variant="caption" color="mutedText">
          {formatMessage('progress.volume')}
        </Text>
      </View>
      <BarChart
        label={formatMessage('progress.volume')}
        bars={weeks}
        selectedIndex={selectedIndex}
        onSelect={(index) => setWeeksAgo(firstBarWeeksAgo - index)}
      />
      <Separator />
      <Text role="heading" variant="strong">
        {formatMessage('progress.setsPerMuscle')}
      </Text>
      <MuscleSets sessions={week.sessions} />
    </Card>
  );
}

const styles = StyleSheet.create({
  weekHeader: { margin: -12, marginBottom: -8 },
  muscleName: { width: '38%' },
  muscleBar: { height: 10, flexShrink: 1, borderRadius: 5 },
});
