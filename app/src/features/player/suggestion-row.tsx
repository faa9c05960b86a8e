import type { Suggestion } from '@workout/core/model/progression';
import type { SetValues } from '@workout/core/model/session';
import { changeTarget } from '@workout/core/model/session-changes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { useLocale, type Locale } from '../../ui/locale';
import { formatSet, formatWeight } from '../../ui/set-format';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, MIN_TARGET_SIZE, RADIUS } from '../../ui/theme';
import { useSessionUpdate } from './use-session-update';
import type { SetActions, SetRowData } from './use-set-entries';

function formatValues(values: SetValues, locale: Locale): string {
  return values.weight ? formatWeight(values.weight, locale) : formatSet({ ...values, kind: 'normal' }, locale);
}

interface SuggestionRowProps {
  suggestion: Suggestion;
  rows: SetRowData[];
  actions: SetActions;
}

/** Changes the open sets only when its button is pressed. It then stays, so that the sets below it do not move. */
export function SuggestionRow({
  suggestion: { setCount, achieved, next },
  rows,
  actions,
}: SuggestionRowProps): ReactNode {
  const locale = useLocale();
  const updateSession = useSessionUpdate();
  const countText = String(next.reps ?? next.durationSec);
  const weightText = next.weight ? locale.formatNumber(next.weight.value) : '';
  const affectedRows = rows
    .filter((row) => row.loggedAt === undefined && row.kind !== 'warm_up' && row.kind !== 'drop')
    .filter((row) => (next.weight !== undefined && row.weightText !== weightText) || row.countText !== countText);

  function applySuggestion(): void {
    for (const row of affectedRows) actions.changeRow(row, next);
    // A countdown starts from its target, so Finish must offer to keep the new one.
    const { durationSec } = next;
    if (durationSec) updateSession((session) => changeTarget(session, { durationSec }));
  }

  return (
    <View style={[layout.row, useStyles().row]}>
      <Icon name="suggestion" color="accentText" size={18} />
      <Text variant="label" style={layout.fill}>
        {locale.formatMessage('suggestion.text', {
          achieved: `${setCount} × ${achieved.reps ?? formatValues(achieved, locale)}`,
          next: formatValues(next, locale),
        })}
      </Text>
      {affectedRows.length > 0 && (
        <Button variant="link" label={locale.formatMessage('suggestion.apply')} onPress={applySuggestion} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    borderRadius: RADIUS.control,
    backgroundColor: colors.fill,
  },
}));
