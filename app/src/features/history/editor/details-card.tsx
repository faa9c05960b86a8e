import { formatRange } from '@workout/core/model/fields';
import { LOG_LIMITS } from '@workout/core/model/session';
import { SESSION_MINUTES_RANGE } from '@workout/core/model/session-schedule';
import { WORKOUT_LIMITS } from '@workout/core/model/workout';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useDevice } from '../../../data/app-data';
import { Card } from '../../../ui/card';
import { FormField } from '../../../ui/form-field';
import { useLocale } from '../../../ui/locale';
import { layout, useColors } from '../../../ui/theme';
import { PastDateField } from '../../calendar/date-field';
import type { SessionControl } from './session-form';

export function DetailsCard({ control }: { control: SessionControl }): ReactNode {
  const { formatMessage, formatTime } = useLocale();
  const { TimeField } = useDevice();
  const colors = useColors();
  const { field: date } = useController({ control, name: 'schedule.date' });
  const { field: startTime } = useController({ control, name: 'schedule.startTime' });
  return (
    <Card>
      <FormField
        control={control}
        name="workoutTitle"
        label={formatMessage('editor.name')}
        invalidText={formatMessage('common.lengthRange', WORKOUT_LIMITS.title)}
      />
      <View style={layout.wrappingRow}>
        <PastDateField value={date.value} onChange={date.onChange} />
        <TimeField
          label={formatMessage('history.startTime')}
          value={startTime.value}
          formattedValue={formatTime(startTime.value)}
          colors={colors}
          onChange={startTime.onChange}
        />
      </View>
      <FormField
        control={control}
        name="schedule.minutes"
        label={formatMessage('history.minutes')}
        invalidText={formatRange(SESSION_MINUTES_RANGE)}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField
        control={control}
        name="notes"
        multiline
        label={formatMessage('notes.session')}
        invalidText={formatMessage('common.lengthRange', LOG_LIMITS.notes)}
      />
    </Card>
  );
}
