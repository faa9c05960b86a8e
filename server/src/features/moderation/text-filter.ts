import { ApiError } from '@workout/core/api/errors';
import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  RegExpMatcher,
  type EnglishProfaneWord,
} from 'obscenity';

// Only the library's slurs are kept: its other entries include "jerk" and words for parts of the body.
// Slurs that are everyday words in another of our languages, such as "black" in Spanish, are left to reports.
const SLUR_ENTRY_PATTERN = /^(abeed|africoon|arabush|boonga|ching|chink|dyke|fag|nigg|trann)/;
const HARMLESS_TERMS = ['fagio', 'fagia', 'fagan', 'fager', 'van dyke', 'schink'];

const slurs = new DataSet<{ originalWord: EnglishProfaneWord }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !SLUR_ENTRY_PATTERN.test(metadata?.originalWord ?? ''))
  .build();
const matcher = new RegExpMatcher({
  ...slurs,
  ...englishRecommendedTransformers,
  whitelistedTerms: [...(slurs.whitelistedTerms ?? []), ...HARMLESS_TERMS],
});

export function containsSlur(text: string): boolean {
  return matcher.hasMatch(text);
}

export function assertAcceptableText(textByField: Record<string, string | undefined>): void {
  for (const [field, text] of Object.entries(textByField)) {
    if (text && containsSlur(text))
      throw new ApiError('objectionable_text', `${field} contains a slur`, { [field]: 'Contains a slur' });
  }
}
