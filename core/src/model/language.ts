import * as v from 'valibot';

export const LANGUAGES = ['en', 'fr', 'de', 'it', 'ru', 'zh-Hans', 'es'] as const;
export const LanguageSchema = v.picklist(LANGUAGES);
export type Language = (typeof LANGUAGES)[number];

/** Returns a schema that requires one `valueSchema` value for every language. */
export function createLocalizedSchema<Schema extends v.GenericSchema>(
  valueSchema: Schema,
): v.ObjectSchema<Record<Language, Schema>, undefined> {
  return v.object(v.entriesFromList(LANGUAGES, valueSchema));
}

function getPrimarySubtag(localeTag: string): string | undefined {
  return localeTag.toLowerCase().split('-')[0];
}

/** Returns the first supported language in `localeTags` (BCP 47, in order of preference), else English. */
export function resolveLanguage(localeTags: readonly string[]): Language {
  for (const localeTag of localeTags) {
    const match = LANGUAGES.find((language) => getPrimarySubtag(language) === getPrimarySubtag(localeTag));
    if (match) return match;
  }
  return 'en';
}
