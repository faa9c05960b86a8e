import { getLoggedSets, selectItem, type ActiveItem, type ActiveSession } from '@workout/core/model/active-session';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useClock } from '../../data/clock';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { createThemedStyles, GUTTER, layout, MIN_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { ExerciseRow } from '../exercises/exercise-row';
import { formatClock } from '../../ui/set-format';
import { useSessionUpdate } from './use-session-update';

function ElapsedTime({ startedAt }: { startedAt: number }): string {
  return useClock(500, (now) => formatClock(Math.max(0, Math.floor((now - startedAt) / 1000))));
}

/** The title of the player. Pressing it lists the exercises, to jump to any of them. */
export function SessionTitle({ session }: { session: ActiveSession }): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useLocale();
  const updateSession = useSessionUpdate();
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsListOpen(true)} style={styles.title}>
        <View style={styles.titleRow}>
          <Text variant="strong" numberOfLines={1} maxFontSizeMultiplier={1.1} style={layout.shrink}>
            {session.workoutTitle}
          </Text>
          <Icon name="down" color="mutedText" size={16} />
        </View>
        <Text variant="caption" color="mutedText" numberOfLines={1} maxFontSizeMultiplier={1.1} style={styles.subtitle}>
          <ElapsedTime startedAt={session.startedAt} />
          {` · ${formatMessage('player.position', { number: session.currentItemIndex + 1, count: session.items.length })}`}
        </Text>
      </Touchable>
      {isListOpen && (
        <Sheet title={session.workoutTitle} onClose={() => setIsListOpen(false)}>
          {session.items.map((item, itemIndex) => (
            <ExerciseRow
              key={itemIndex}
              exerciseId={item.target.exerciseId}
              subtitle={formatMessage('player.setProgress', {
                number: getLoggedSets(item).length,
                count: item.sets.length,
              })}
              selection={{ role: 'radio', isSelected: itemIndex === session.currentItemIndex }}
              onPress={() => {
                setIsListOpen(false);
                updateSession((current) => selectItem(current, itemIndex));
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

function Segment({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.segment}>
      {fraction > 0 && <View style={[styles.segmentFill, { width: `${fraction * 100}%` }]} />}
    </View>
  );
}

export function ProgressSegments({ items }: { items: readonly ActiveItem[] }): ReactNode {
  return (
    <View aria-hidden style={useStyles().segments}>
      {items.map((item, itemIndex) => (
        <Segment key={itemIndex} fraction={getLoggedSets(item).length / item.sets.length} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingLeft: 12, paddingRight: 4 },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  subtitle: { textAlign: 'center', fontVariant: ['tabular-nums'] },
  segments: { flexDirection: 'row', gap: 3, marginHorizontal: GUTTER, marginBottom: 8 },
  segment: { flex: 1, height: 4, overflow: 'hidden', borderRadius: 2, backgroundColor: colors.border },
  segmentFill: { height: 4, backgroundColor: colors.accent },
}));
