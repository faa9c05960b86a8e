import { addLocalDays, addLocalMonths, getWeek, listDates, type LocalDate } from '@workout/core/model/local-date';
import type { PlanState } from '@workout/core/model/plan';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../data/app-data';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { groupByDate, useCalendarSource } from './calendar-days';

const DAYS_PER_WEEK = 7;

interface DayCellProps {
  date: LocalDate;
  states: readonly PlanState[] | undefined;
  isToday: boolean;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect: (date: LocalDate) => void;
}

function DayCell({ date, states = [], isToday, isSelected, isDisabled, onSelect }: DayCellProps): ReactNode {
  const styles = useStyles();
  const { formatDate, formatMessage } = useLocale();
  const labelParts = [
    formatDate(date, { weekday: 'long', month: 'long', day: 'numeric' }),
    ...states.map((state) => formatMessage(`plan.state.${state}`)),
  ];
  const unselectedColor = isToday ? 'accentText' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.join(', ')}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View collapsable={false} style={[styles.number, isSelected && styles.selectedNumber]}>
        <Text
          variant={isToday || isSelected ? 'strong' : 'body'}
          color={isSelected ? 'card' : unselectedColor}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
      <View style={styles.markers}>
        {states.map((state) => (
          <View key={state} style={styles[state]} />
        ))}
      </View>
    </Touchable>
  );
}

export interface DateSelection {
  selectedDate: LocalDate;
  /** Days outside these cannot be selected. */
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
}

interface MonthDaysProps extends DateSelection {
  monthStart: LocalDate;
}

export const MonthDays = memo(function MonthDays({
  monthStart,
  selectedDate,
  minDate = '',
  maxDate,
  onSelect,
}: MonthDaysProps): ReactNode {
  const styles = useStyles();
  const { formatDate, formatMessage } = useLocale();
  const { firstWeekday } = useDevice().locale;
  const source = useCalendarSource();
  const range = {
    firstDate: getWeek(monthStart, firstWeekday).firstDate,
    lastDate: addLocalDays(addLocalMonths(monthStart, 1), -1),
  };
  const dates = listDates(range);
  const days = groupByDate(source, range);
  return (
    <>
      <View aria-hidden style={styles.grid}>
        {dates.slice(0, DAYS_PER_WEEK).map((date, index) => (
          <Text key={index} variant="caption" color="mutedText" maxFontSizeMultiplier={1.2} style={styles.weekday}>
            {formatDate(date, { weekday: 'short' })}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={formatMessage('plan.date')} style={styles.grid}>
        {dates.map((date, index) =>
          date < monthStart ? (
            <View key={index} style={styles.cell} />
          ) : (
            <DayCell
              key={index}
              date={date}
              states={days[date]?.states}
              isToday={date === source.today}
              isSelected={date === selectedDate}
              isDisabled={date < minDate || (maxDate !== undefined && date > maxDate)}
              onSelect={onSelect}
            />
          ),
        )}
      </View>
    </>
  );
});

// Slightly under a seventh, so that rounding never wraps the last column.
const COLUMN_WIDTH = '14.28%';

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: COLUMN_WIDTH, textAlign: 'center' },
  cell: { width: COLUMN_WIDTH, height: 50, alignItems: 'center', justifyContent: 'center', gap: 1 },
  number: { width: 34, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 17 },
  selectedNumber: { backgroundColor: colors.text },
  markers: { flexDirection: 'row', alignItems: 'center', height: 8, gap: 3 },
  done: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.accent },
  planned: { width: 8, height: 8, borderRadius: 4, borderWidth: 2, borderColor: colors.accent },
  missed: { width: 8, height: 2, backgroundColor: colors.mutedText },
}));
