import { SET_KINDS, type LoggedSet } from '@workout/core/model/session';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { ChipGroup } from '../../ui/chip-row';
import { useLocale } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { layout, MIN_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const RPE_VALUES = [undefined, 5, 6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

export type SetOptions = Pick<LoggedSet, 'kind' | 'rpe'>;

interface SetOptionsProps extends SetOptions {
  number: number;
  onChange: (options: SetOptions) => void;
}

function SetOptionsSheet({
  number,
  kind,
  rpe,
  onChange,
  onClose,
}: SetOptionsProps & { onClose: () => void }): ReactNode {
  const { formatMessage, formatNumber } = useLocale();
  return (
    <Sheet title={formatMessage('set.title', { number })} onClose={onClose}>
      <View style={layout.page}>
        <ChipGroup
          label={formatMessage('set.kind')}
          values={SET_KINDS}
          getLabel={(value) => formatMessage(`set.kind.${value}`)}
          selection={[kind]}
          onPress={(value) => onChange({ kind: value, rpe })}
        />
        <ChipGroup
          label={formatMessage('set.rpe')}
          values={RPE_VALUES}
          getLabel={(value) => (value === undefined ? formatMessage('set.noRpe') : formatNumber(value))}
          selection={[rpe]}
          onPress={(value) => onChange({ kind, rpe: value })}
        />
        <Text variant="caption" color="mutedText">
          {formatMessage('set.rpeHint')}
        </Text>
        <Button label={formatMessage('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

/** Shows the number or kind of a set and its RPE. Pressing it changes them. */
export function SetOptionsButton(props: SetOptionsProps): ReactNode {
  const { number, kind, rpe } = props;
  const { formatMessage, formatNumber } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatMessage('set.options', { number, kind: formatMessage(`set.kind.${kind}`) });

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Touchable
        aria-label={rpe ? `${label}, RPE ${formatNumber(rpe)}` : label}
        onPress={openSheet}
        style={styles.button}
      >
        <Text variant="strong" color="accentText" maxFontSizeMultiplier={1.4}>
          {kind === 'normal' ? number : formatMessage(`set.initial.${kind}`)}
        </Text>
        {rpe !== undefined && (
          <Text variant="tag" color="mutedText" maxFontSizeMultiplier={1.2}>
            {`@${formatNumber(rpe)}`}
          </Text>
        )}
      </Touchable>
      {isOpen && <SetOptionsSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
