import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, Text } from 'react-native';
import type { TimeFieldProps } from '../device';

export function PhoneTimeField({ label, value, formattedValue, colors, onChange }: TimeFieldProps): ReactNode {
  const pickerProps = {
    mode: 'time' as const,
    value: parseISO(`${lightFormat(new Date(), 'yyyy-MM-dd')}T${value}`),
    onValueChange: (_event: unknown, date: Date): void => onChange(lightFormat(date, 'HH:mm')),
  };
  if (Platform.OS === 'ios') return <DateTimePicker {...pickerProps} display="compact" accessibilityLabel={label} />;

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${formattedValue}`}
      style={({ pressed }) => [styles.button, { backgroundColor: colors.fill, opacity: pressed ? 0.6 : 1 }]}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text style={[styles.value, { color: colors.text }]}>{formattedValue}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: 44, justifyContent: 'center', paddingHorizontal: 12, borderRadius: 12 },
  value: { fontSize: 17, fontWeight: '600' },
});
