import type { WeightMode } from '@workout/core/model/exercise';
import { formatRange } from '@workout/core/model/fields';
import { LOG_LIMITS } from '@workout/core/model/session';
import { WEIGHT_RANGE } from '@workout/core/model/weight';
import { memo, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import { useWeightUnit } from '../../data/settings';
import { Icon } from '../../ui/icon';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { FieldError, Input } from '../../ui/text-field';
import { createThemedStyles, MIN_TARGET_SIZE, RADIUS } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useSaveSetting } from '../choices/use-save-choice';
import { SetOptionsButton } from '../sets/set-options';
import { parseSetEntry } from './set-entry';
import type { SetActions, SetRowData } from './use-set-entries';

interface SetTableProps {
  rows: SetRowData[];
  weightMode: WeightMode;
  actions: SetActions;
  currentRowRef: Ref<View>;
}

function HeaderRow({
  countField,
  weightMode,
}: {
  countField: 'reps' | 'durationSec';
  weightMode: WeightMode;
}): ReactNode {
  const styles = useStyles();
  const saveSetting = useSaveSetting();
  const { formatMessage } = useLocale();
  const unit = useWeightUnit();
  const otherUnit = unit === 'kg' ? 'lb' : 'kg';
  const weightTitle =
    weightMode !== 'none' && formatMessage(`player.column.${weightMode}`, { unit: formatMessage(`unit.${unit}`) });
  return (
    <View style={styles.headerRow}>
      <Text variant="overline" maxFontSizeMultiplier={1} color="mutedText" numberOfLines={1} style={styles.numberCell}>
        {formatMessage('player.column.set')}
      </Text>
      <Text variant="overline" maxFontSizeMultiplier={1} color="mutedText" style={styles.previousCell}>
        {formatMessage('player.column.previous')}
      </Text>
      {weightTitle && (
        <Touchable
          aria-label={`${weightTitle}, ${formatMessage('player.switchUnit', { unit: formatMessage(`unit.${otherUnit}`) })}`}
          onPress={() => saveSetting('units', otherUnit)}
          style={[styles.valueCell, styles.unitButton]}
        >
          <Text variant="overline" maxFontSizeMultiplier={1} color="accentText" style={styles.centered}>
            {weightTitle}
          </Text>
        </Touchable>
      )}
      <Text
        variant="overline"
        maxFontSizeMultiplier={1}
        color="mutedText"
        numberOfLines={1}
        style={[styles.valueCell, styles.centered]}
      >
        {formatMessage(`player.column.${countField}`)}
      </Text>
      <View style={styles.checkCell} />
    </View>
  );
}

const SetRow = memo(function SetRow({
  weightMode,
  actions,
  currentRowRef,
  ...row
}: Omit<SetTableProps, 'rows'> & SetRowData): ReactNode {
  const styles = useStyles();
  const { formatMessage } = useLocale();
  const preferredUnit = useWeightUnit();
  const { invalidField } = parseSetEntry(row);
  const isLogged = row.loggedAt !== undefined;
  const inputStyle = [styles.input, row.isCurrent && styles.currentInput, isLogged && styles.loggedInput];
  const number = row.setIndex + 1;

  return (
    <>
      <View
        ref={row.isCurrent ? currentRowRef : undefined}
        collapsable={false}
        style={[styles.row, isLogged && styles.loggedRow]}
      >
        <SetOptionsButton
          number={number}
          kind={row.kind}
          rpe={row.rpe}
          onChange={(options) => actions.changeRow(row, options)}
        />
        <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.2} style={styles.previousCell}>
          {row.previousText ?? '–'}
        </Text>
        {weightMode !== 'none' && (
          <View style={styles.valueCell}>
            <Input
              label={formatMessage('player.input.weight', { number })}
              value={row.weightText}
              placeholder="–"
              inputMode="decimal"
              selectTextOnFocus
              isInvalid={invalidField === 'weight'}
              onChangeText={(text) => actions.typeInRow(row, 'weightText', text)}
              style={inputStyle}
            />
            {row.unit !== preferredUnit && (
              <Text variant="tag" color="mutedText" style={styles.unitSuffix}>
                {formatMessage(`unit.${row.unit}`)}
              </Text>
            )}
          </View>
        )}
        <Input
          label={formatMessage(`player.input.${row.countField}`, { number })}
          value={row.countText}
          inputMode="numeric"
          selectTextOnFocus
          isInvalid={invalidField === 'count'}
          onChangeText={(text) => actions.typeInRow(row, 'countText', text)}
          style={[styles.valueCell, inputStyle]}
        />
        <Touchable
          role="checkbox"
          aria-checked={isLogged}
          aria-label={formatMessage('player.setDone', { number })}
          onPress={() => (isLogged ? actions.undoRow(row) : actions.logRow(row))}
          style={[styles.checkCell, styles.check, isLogged && styles.loggedCheck]}
        >
          <Icon name="check" color={isLogged ? 'onStrong' : 'mutedText'} />
        </Touchable>
      </View>
      {invalidField === 'weight' && (
        <FieldError message={formatMessage('player.invalidWeight', { range: formatRange(WEIGHT_RANGE) })} />
      )}
      {invalidField === 'count' && (
        <FieldError
          message={formatMessage('player.invalidCount', { range: formatRange(LOG_LIMITS[row.countField]) })}
        />
      )}
    </>
  );
});

export function SetTable({ rows, weightMode: exerciseWeightMode, actions, currentRowRef }: SetTableProps): ReactNode {
  // An imported log can have a weight for an exercise that usually has none.
  const weightMode = exerciseWeightMode === 'none' && rows.some((row) => row.hadWeight) ? 'added' : exerciseWeightMode;
  return (
    <View style={useStyles().table}>
      <HeaderRow countField={rows[0]?.countField ?? 'reps'} weightMode={weightMode} />
      {rows.map((row) => (
        <SetRow key={row.setIndex} {...row} weightMode={weightMode} actions={actions} currentRowRef={currentRowRef} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: { gap: 2, marginTop: -10 },
  headerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    marginBottom: -6,
    paddingRight: 6,
    zIndex: 1,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    paddingLeft: 0,
    borderRadius: RADIUS.control + 2,
  },
  loggedRow: { backgroundColor: colors.successFill },
  numberCell: { width: MIN_TARGET_SIZE, textAlign: 'center' },
  previousCell: { flex: 1, minWidth: 0, textAlign: 'center' },
  valueCell: { flex: 1, minWidth: 0, maxWidth: 72 },
  centered: { textAlign: 'center' },
  checkCell: { width: MIN_TARGET_SIZE },
  unitButton: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  unitSuffix: { alignSelf: 'center', position: 'absolute', bottom: -4, pointerEvents: 'none' },
  input: { paddingHorizontal: 0, textAlign: 'center', fontSize: 19, fontWeight: '700', fontVariant: ['tabular-nums'] },
  currentInput: { borderColor: colors.text, backgroundColor: 'transparent' },
  loggedInput: { backgroundColor: 'transparent' },
  check: {
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
  loggedCheck: { backgroundColor: colors.success },
}));
