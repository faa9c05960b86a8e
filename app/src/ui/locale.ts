import { createIntl, createIntlCache } from '@formatjs/intl';
import type { MessageId } from '@workout/core/messages/messages';
import type { Language } from '@workout/core/model/language';
import type { LocalDate } from '@workout/core/model/local-date';
import { createContext, use } from 'react';
import type { DeviceLocale } from '../device/device';

export interface Locale {
  language: Language;
  formatMessage: (id: MessageId, values?: Record<string, string | number>) => string;
  /** Never groups digits, so that the result is also valid input. */
  formatNumber: (value: number) => string;
  formatGroupedNumber: (value: number) => string;
  formatDate: (date: LocalDate, options: Intl.DateTimeFormatOptions) => string;
  /** @param time `HH:mm`. */
  formatTime: (time: string) => string;
  /** Formats an ISO timestamp in the time zone of the device. */
  formatTimestamp: (timestamp: string) => string;
}

export function createLocale(
  language: Language,
  messages: Record<MessageId, string>,
  deviceLocale: DeviceLocale,
): Locale {
  // The device's region refines the formats of its own language: en-GB writes "8 January".
  const regionalTag = deviceLocale.languageTags.find((tag) => tag.startsWith(`${language}-`));
  const intl = createIntl({ locale: regionalTag ?? language, messages }, createIntlCache());
  const hourCycle = deviceLocale.uses24HourClock ? 'h23' : undefined;
  return {
    language,
    formatMessage: (id, values) => (values ? intl.formatMessage({ id }, values) : messages[id]),
    formatNumber: (value) => intl.formatNumber(value, { useGrouping: false, maximumFractionDigits: 2 }),
    formatGroupedNumber: (value) => intl.formatNumber(value),
    // Formatters are cached, and would keep the time zone in which they were created; UTC avoids that.
    formatDate: (date, options) => intl.formatDate(new Date(`${date}T00:00Z`), { ...options, timeZone: 'UTC' }),
    formatTime: (time) => intl.formatTime(new Date(`2000-01-01T${time}Z`), { hourCycle, timeZone: 'UTC' }),
    formatTimestamp(timestamp) {
      const instant = new Date(timestamp);
      const year = instant.getFullYear() === new Date().getFullYear() ? undefined : 'numeric';
      const wallClockTime = instant.getTime() - instant.getTimezoneOffset() * 60_000;
      return intl.formatDate(wallClockTime, {
        year,
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
        hourCycle,
        timeZone: 'UTC',
      });
    },
  };
}

/** For a date that starts a line: many languages write weekdays and months in lower case. */
export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error('useLocale must be called below a LocaleContext provider');
  return locale;
}
