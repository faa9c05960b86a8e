import { BODY_WEIGHT_RANGE } from '@workout/core/model/body-weight';
import { createDecimalTextSchema, formatRange } from '@workout/core/model/fields';
import type { LocalDate } from '@workout/core/model/local-date';
import { convertWeight } from '@workout/core/model/weight';
import { useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import * as v from 'valibot';
import { deleteBodyWeight, saveBodyWeight, useBodyWeights } from '../../data/body-weights';
import { useToday } from '../../data/clock';
import { useWeightUnit } from '../../data/settings';
import { useHasPainted } from '../../ui/after-paint';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { showConfirmation } from '../../ui/dialog';
import { getRowPosition, ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { StackScreen } from '../../ui/screen';
import { formatWeight } from '../../ui/set-format';
import { EmptyState } from '../../ui/states';
import { TextField } from '../../ui/text-field';
import { layout } from '../../ui/theme';
import { VirtualList } from '../../ui/virtual-list';
import { PastDateField } from '../calendar/date-field';
import { useRunAsMember } from '../sign-in/member-action';
import { LineChart } from './line-chart';

const ValueSchema = createDecimalTextSchema(BODY_WEIGHT_RANGE);

function EntryForm(): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const unit = useWeightUnit();
  const today = useToday();
  const [date, setDate] = useState<LocalDate>();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function submitEntry(): void {
    const result = v.safeParse(ValueSchema, text);
    setIsInvalid(!result.success);
    if (!result.success) return;
    Keyboard.dismiss();
    runAsMember(async (account) => {
      await saveBodyWeight(account, { date: date ?? today, weight: { value: result.output, unit } });
      setText('');
      setDate(undefined);
    });
  }

  return (
    <Card>
      <TextField
        label={`${formatMessage('bodyWeight.title')} (${formatMessage(`unit.${unit}`)})`}
        value={text}
        inputMode="decimal"
        error={isInvalid ? formatMessage('player.invalidWeight', { range: formatRange(BODY_WEIGHT_RANGE) }) : undefined}
        onChangeText={setText}
        onSubmitEditing={submitEntry}
      />
      <View style={layout.wrappingRow}>
        <PastDateField value={date ?? today} onChange={setDate} />
        <Button label={formatMessage('common.save')} style={layout.grow} onPress={submitEntry} />
      </View>
    </Card>
  );
}

export function BodyWeightScreen(): ReactNode {
  const locale = useLocale();
  const { formatMessage, formatDate } = locale;
  const runAsMember = useRunAsMember();
  const unit = useWeightUnit();
  const entries = useBodyWeights();
  // Deferred, so that the chart paints first.
  const rows = useHasPainted() ? entries : [];
  const points = entries.map(({ date, weight }) => ({ date, value: convertWeight(weight, unit, 10).value })).reverse();

  function confirmDeletion(id: string): void {
    showConfirmation({
      title: formatMessage('bodyWeight.confirmDelete'),
      action: {
        label: formatMessage('common.delete'),
        onPress: () => runAsMember((account) => deleteBodyWeight(account, id)),
      },
    });
  }

  return (
    <StackScreen title={formatMessage('bodyWeight.title')}>
      <VirtualList
        data={rows}
        keyExtractor={({ id }) => id}
        contentContainerStyle={layout.list}
        ListHeaderComponent={
          <View style={layout.listHeader}>
            <EntryForm />
            {points.length > 1 && (
              <LineChart
                title={formatMessage('bodyWeight.trend')}
                points={points}
                formatValue={(value) => formatWeight({ value, unit }, locale)}
              />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="chart"
            title={formatMessage('bodyWeight.empty')}
            message={formatMessage('bodyWeight.isPrivate')}
          />
        }
        renderItem={({ item: { id, date, weight }, index }) => (
          <ListRow
            position={getRowPosition(index, rows)}
            title={formatWeight(weight, locale)}
            subtitle={formatDate(date, { dateStyle: 'long' })}
            actionIcon="delete"
            onPress={() => confirmDeletion(id)}
          />
        )}
      />
    </StackScreen>
  );
}
