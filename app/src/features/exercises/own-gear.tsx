import { GEAR, type Gear } from '@workout/core/model/exercise';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../data/settings';
import { Button, IconButton } from '../../ui/button';
import { Chip, ChipGroup, toggleValue } from '../../ui/chip-row';
import { useLocale, type Locale } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { layout } from '../../ui/theme';
import { useSaveSetting } from '../choices/use-save-choice';

export function describeGear(gear: readonly Gear[], { formatMessage }: Locale): string {
  if (gear.length === 0) return formatMessage('equipment.none');
  return gear.map((kind) => formatMessage(`equipment.${kind}`)).join(formatMessage('common.listSeparator'));
}

/** It has its own copy of the selection, so that a second tap does not wait for the first to be stored. */
export function GearChecklist(): ReactNode {
  const saveSetting = useSaveSetting();
  const { formatMessage } = useLocale();
  const [ownGear, setOwnGear] = useState(useSetting('gear') ?? []);

  function toggleGear(kind: Gear): void {
    const gear = toggleValue(ownGear, kind);
    setOwnGear(gear);
    saveSetting('gear', gear);
  }

  return (
    <ChipGroup
      role="checkbox"
      label={formatMessage('gear.question')}
      values={GEAR}
      getLabel={(kind) => formatMessage(`equipment.${kind}`)}
      selection={ownGear}
      onPress={toggleGear}
    />
  );
}

export function GearSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { formatMessage } = useLocale();
  return (
    <Sheet title={formatMessage('gear.title')} onClose={onClose}>
      <View style={layout.page}>
        <GearChecklist />
        <Button label={formatMessage('common.done')} onPress={onClose} />
      </View>
    </Sheet>
  );
}

/** Switches the library's filter. It asks for the gear if the member has not named any yet. */
export function GearFilterChip(): ReactNode {
  const saveSetting = useSaveSetting();
  const { formatMessage } = useLocale();
  const isFilterOn = useSetting('isGearFilterOn') ?? false;
  const isGearKnown = useSetting('gear') !== undefined;
  const [isEditing, setIsEditing] = useState(false);

  function toggleFilter(): void {
    saveSetting('isGearFilterOn', !isFilterOn);
    setIsEditing(!isFilterOn && !isGearKnown);
  }

  return (
    <>
      <Chip label={formatMessage('gear.title')} isSelected={isFilterOn} onPress={toggleFilter} />
      {isFilterOn && (
        <IconButton
          icon="edit"
          size={18}
          label={formatMessage('gear.edit')}
          onPress={() => setIsEditing(true)}
          style={styles.editButton}
        />
      )}
      {isEditing && <GearSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ editButton: { marginHorizontal: -8 } });
