import { addLocalMonths, getMonthStart, type LocalDate } from '@workout/core/model/local-date';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAfterPaint } from '../../ui/after-paint';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Hideable } from '../../ui/hideable';
import { capitalize, useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { MonthDays, type DateSelection } from './month-days';

export function MonthGrid({ selectedDate, onSelect, ...limits }: DateSelection): ReactNode {
  const { formatDate, formatMessage } = useLocale();
  // Paging applies only while the selection stays; a new selection shows its own month.
  const [paging, setPaging] = useState({ selectedDate, monthOffset: 0 });
  const monthOffset = paging.selectedDate === selectedDate ? paging.monthOffset : 0;

  const monthStart = addLocalMonths(getMonthStart(selectedDate), monthOffset);
  // The neighbours are rendered after the month has painted, so that paging only has to reveal one.
  const paintedStart = useAfterPaint<LocalDate | null>(monthStart, null);
  const nearbyStarts = paintedStart ? [-1, 0, 1].map((offset) => addLocalMonths(paintedStart, offset)) : [];
  const monthStarts = nearbyStarts.includes(monthStart) ? nearbyStarts : [monthStart];

  function selectDate(date: LocalDate): void {
    setPaging({ selectedDate: date, monthOffset: 0 });
    onSelect(date);
  }

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <IconButton
          icon="back"
          label={formatMessage('calendar.previousMonth')}
          onPress={() => setPaging({ selectedDate, monthOffset: monthOffset - 1 })}
        />
        <Text role="heading" aria-live="polite" variant="strong" style={[layout.fill, layout.centeredText]}>
          {capitalize(formatDate(monthStart, { month: 'long', year: 'numeric' }))}
        </Text>
        <IconButton
          icon="forward"
          label={formatMessage('calendar.nextMonth')}
          onPress={() => setPaging({ selectedDate, monthOffset: monthOffset + 1 })}
        />
      </View>
      <View>
        {monthStarts.map((start) => (
          <Hideable key={start} isHidden={start !== monthStart}>
            <MonthDays {...limits} monthStart={start} selectedDate={selectedDate} onSelect={selectDate} />
          </Hideable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: 4, paddingTop: 2, paddingBottom: 6, gap: 2 } });
