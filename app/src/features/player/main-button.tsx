import { findNextSet, selectItem, type ActiveSession } from '@workout/core/model/active-session';
import { stopTimedSet } from '@workout/core/model/session-timer';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { useSessionUpdate } from './use-session-update';
import type { SetActions, SetRowData } from './use-set-entries';

interface MainButtonProps {
  session: ActiveSession;
  rows: SetRowData[];
  actions: SetActions;
  isPerSide: boolean;
  onFinish: () => void;
}

/** Always performs the next step of the session, so that a whole workout needs only this button. */
export function MainButton({ session, rows, actions, isPerSide, onFinish }: MainButtonProps): ReactNode {
  const { formatMessage } = useLocale();
  const updateSession = useSessionUpdate();
  const nextSet = findNextSet(session);

  if (session.timer?.kind === 'set') {
    return (
      <Button
        variant="secondary"
        icon="stop"
        label={formatMessage('player.stopSet')}
        onPress={() => updateSession(stopTimedSet)}
      />
    );
  }
  if (!nextSet) return <Button label={formatMessage('player.finishWorkout')} onPress={onFinish} />;
  const row = rows.find(({ isCurrent }) => isCurrent);
  if (!row) {
    return (
      <Button
        label={formatMessage('player.continue')}
        onPress={() => updateSession((current) => selectItem(current, nextSet.itemIndex))}
      />
    );
  }

  const counter = { number: nextSet.setIndex + 1, count: rows.length };
  return row.countField === 'reps' ? (
    <Button label={formatMessage('player.logSet', counter)} onPress={() => actions.logRow(row)} />
  ) : (
    <Button
      icon="play"
      label={formatMessage('player.startSet', counter)}
      onPress={() => actions.startCountdown(row, isPerSide ? 2 : 1)}
    />
  );
}
