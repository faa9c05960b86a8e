import type { ActiveSession } from '@workout/core/model/active-session';
import { adjustRest, clearTimer, getTimerPhases } from '@workout/core/model/session-timer';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClock } from '../../data/clock';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { createThemedStyles, MIN_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatClock } from '../../ui/set-format';
import { useSessionUpdate } from './use-session-update';

const REST_STEP_SEC = 15;
const TICK_MS = 200;

export function TimerPanel({ session }: { session: ActiveSession }): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useLocale();
  const updateSession = useSessionUpdate();
  const phases = getTimerPhases(session.timer);
  // Index -1 keeps the last phase on screen at 0:00 until its deadline is applied.
  const phase = phases.at(useClock(TICK_MS, (now) => phases.findIndex(({ endsAt }) => endsAt > now)));
  const remainingSec = useClock(TICK_MS, (now) => Math.max(0, Math.ceil(((phase?.endsAt ?? 0) - now) / 1000)));
  if (!phase) return null;

  const isRest = phase.kind === 'rest';
  return (
    <Card variant="panel" style={styles.panel}>
      <View style={isRest ? styles.restClock : styles.setClock}>
        <Text aria-live="polite" variant="overline" color="onPanelMuted">
          {formatMessage(`player.phase.${phase.kind}`)}
        </Text>
        <Text role="timer" variant="timer" color="onStrong" maxFontSizeMultiplier={1.2}>
          {formatClock(remainingSec)}
        </Text>
      </View>
      {isRest && (
        <>
          <Touchable
            aria-label={formatMessage('player.shortenRest')}
            onPress={() => updateSession((current, now) => adjustRest(current, -REST_STEP_SEC, now))}
            style={styles.button}
          >
            <Text variant="strong" color="onStrong" maxFontSizeMultiplier={1.2}>
              −{REST_STEP_SEC}
            </Text>
          </Touchable>
          <Touchable
            aria-label={formatMessage('player.extendRest')}
            onPress={() => updateSession((current, now) => adjustRest(current, REST_STEP_SEC, now))}
            style={styles.button}
          >
            <Text variant="strong" color="onStrong" maxFontSizeMultiplier={1.2}>
              +{REST_STEP_SEC}
            </Text>
          </Touchable>
          <Touchable
            aria-label={formatMessage('player.skipRest')}
            onPress={() => updateSession(clearTimer)}
            style={styles.button}
          >
            <Icon name="skip" color="onStrong" size={19} />
          </Touchable>
        </>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingTop: 10, paddingBottom: 6 },
  restClock: { flexGrow: 1 },
  setClock: { flexGrow: 1, alignItems: 'center' },
  button: {
    flexBasis: 58,
    flexShrink: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 23,
    backgroundColor: colors.panelFill,
  },
}));
