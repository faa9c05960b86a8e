import { changeTarget } from '@workout/core/model/session-changes';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-row';
import { useLocale } from '../../ui/locale';
import { formatClock } from '../../ui/set-format';
import { Sheet } from '../../ui/sheet';
import { layout } from '../../ui/theme';
import { useSessionUpdate } from './use-session-update';

const REST_OPTIONS = [0, 15, 30, 45, 60, 75, 90, 120, 150, 180, 240, 300];

export function RestButton({ restSec }: { restSec: number }): ReactNode {
  const { formatMessage } = useLocale();
  const updateSession = useSessionUpdate();
  const [isOpen, setIsOpen] = useState(false);
  const title = formatMessage('player.phase.rest');

  function selectRest(seconds: number): void {
    setIsOpen(false);
    updateSession((session) => changeTarget(session, { restSec: seconds }));
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="timer"
        label={`${title} · ${formatClock(restSec)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <View style={layout.page}>
            <ChipGroup
              label={formatMessage('player.restHint')}
              values={REST_OPTIONS}
              getLabel={formatClock}
              selection={[restSec]}
              onPress={selectRest}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
