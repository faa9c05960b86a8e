import { formatRange } from '@workout/core/model/fields';
import { BAR_WEIGHTS, DEFAULT_BAR_SETUPS, loadBar, PLATE_WEIGHTS, type BarSetup } from '@workout/core/model/plates';
import { parseWeightValue, WEIGHT_RANGE, type WeightUnit } from '@workout/core/model/weight';
import { useState, type ReactNode } from 'react';
import { usePreference } from '../../data/settings';
import { Button } from '../../ui/button';
import { ChipGroup, toggleValue } from '../../ui/chip-row';
import { useLocale } from '../../ui/locale';
import { ModalScreen, ScrollPage } from '../../ui/screen';
import { formatWeight } from '../../ui/set-format';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useSavePreference } from '../choices/use-save-choice';
import { LoadedBar } from './loaded-bar';

interface PlateCalculatorProps {
  initialText: string;
  unit: WeightUnit;
  onUse: (totalWeight: number) => void;
  onClose: () => void;
}

export function PlateCalculator({ initialText, unit, onUse, onClose }: PlateCalculatorProps): ReactNode {
  const savePreference = useSavePreference();
  const locale = useLocale();
  const { formatMessage, formatNumber } = locale;
  const setups = usePreference('barSetups') ?? DEFAULT_BAR_SETUPS;
  const setup = setups[unit];
  const [weightText, setWeightText] = useState(initialText || formatNumber(setup.barWeight));
  const targetWeight = parseWeightValue(weightText || '0');
  const { platesPerSide, totalWeight } = loadBar(targetWeight ?? 0, setup);
  const total = formatWeight({ value: totalWeight, unit }, locale);
  const changeSetup = (changes: Partial<BarSetup>): void =>
    savePreference('barSetups', { ...setups, [unit]: { ...setup, ...changes } });

  function confirmWeight(): void {
    onUse(totalWeight);
    onClose();
  }

  return (
    <ModalScreen
      surface="card"
      title={formatMessage('plates.title')}
      onClose={onClose}
      footer={<Button label={formatMessage('plates.use', { total })} onPress={confirmWeight} />}
    >
      <ScrollPage>
        <TextField
          label={`${formatMessage('plates.total')} (${formatMessage(`unit.${unit}`)})`}
          value={weightText}
          inputMode="decimal"
          selectTextOnFocus
          error={
            targetWeight === undefined
              ? formatMessage('player.invalidWeight', { range: formatRange(WEIGHT_RANGE) })
              : undefined
          }
          onChangeText={setWeightText}
        />
        <LoadedBar plates={platesPerSide} maxPlate={Math.max(...PLATE_WEIGHTS[unit])} />
        <Text role="status" variant="heading">
          {platesPerSide.length > 0
            ? formatMessage('plates.perSide', { plates: platesPerSide.map(formatNumber).join(' + ') })
            : formatMessage('plates.emptyBar')}
        </Text>
        {totalWeight !== targetWeight && <Text color="accentText">{formatMessage('plates.inexact', { total })}</Text>}
        <ChipGroup
          label={formatMessage('plates.bar')}
          values={BAR_WEIGHTS[unit]}
          getLabel={(value) => formatWeight({ value, unit }, locale)}
          selection={[setup.barWeight]}
          onPress={(barWeight) => changeSetup({ barWeight })}
        />
        <ChipGroup
          role="checkbox"
          label={formatMessage('plates.available')}
          values={PLATE_WEIGHTS[unit]}
          getLabel={formatNumber}
          selection={setup.plateWeights}
          onPress={(plate) => changeSetup({ plateWeights: toggleValue(setup.plateWeights, plate) })}
        />
      </ScrollPage>
    </ModalScreen>
  );
}
