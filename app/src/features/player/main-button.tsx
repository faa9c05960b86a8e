import { findNextSet, selectItem, type ActiveItem, type ActiveSession } from '@workout/core/model/active-session';
import { stopTimedSet } from '@workout/core/model/session-timer';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { useSessionUpdate } from './use-session-update';
import type { SetEntries } from './use-set-entries';

interface MainButtonProps {
  session: ActiveSession;
  item: ActiveItem;
  entries: SetEntries;
  onFinish: () => void;
}

/** Always performs the next step of the session, so that a whole workout needs only this button. */
export function MainButton({ session, item, entries, onFinish }: MainButtonProps): ReactNode {
  const { formatMessage } = useLocale();
  const updateSession = useSessionUpdate(session.id);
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
  if (nextSet.itemIndex !== session.currentItemIndex) {
    return (
      <Button
        label={formatMessage('player.continue')}
        onPress={() => updateSession((current) => selectItem(current, nextSet.itemIndex))}
      />
    );
  }

  const counter = { number: nextSet.setIndex + 1, count: item.sets.length };
  return item.target.durationSec === undefined ? (
    <Button label={formatMessage('player.logSet', counter)} onPress={() => entries.logEntry(nextSet.setIndex)} />
  ) : (
    <Button
      icon="play"
      label={formatMessage('player.startSet', counter)}
      onPress={() => entries.startCountdown(nextSet.setIndex)}
    />
  );
}
