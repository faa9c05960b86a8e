import type { LocalDate } from '@workout/core/model/local-date';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useToday } from '../../data/clock';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { Sheet } from '../../ui/sheet';
import { layout } from '../../ui/theme';
import { MonthGrid } from './month-grid';

/** Selects today or an earlier date. */
export function PastDateField({
  value,
  onChange,
}: {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}): ReactNode {
  const { formatMessage, formatDate } = useLocale();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: LocalDate): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <>
      <Button
        variant="field"
        icon="calendar"
        label={formatDate(value, { day: 'numeric', month: 'short', year: 'numeric' })}
        style={layout.grow}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={formatMessage('plan.date')} onClose={() => setIsOpen(false)}>
          <MonthGrid selectedDate={value} maxDate={today} onSelect={selectDate} />
        </Sheet>
      )}
    </>
  );
}
