import { MESSAGES, type MessageId } from '@workout/core/messages/messages';
import { resolveLanguage, type Language } from '@workout/core/model/language';
import { IntlMessageFormat } from 'intl-messageformat';

export function formatMessage(language: Language, id: MessageId, values?: Record<string, string | number>): string {
  return new IntlMessageFormat(MESSAGES[language][id], language).format(values) as string;
}

/** Browsers list languages in order of preference, so the weights are not needed. */
export function parseAcceptLanguage(header = ''): Language {
  return resolveLanguage(header.split(',').map((range) => range.replace(/;.*/, '').trim()));
}
