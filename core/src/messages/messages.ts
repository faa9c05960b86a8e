import type { Language } from '../model/language';
import de from './de.json' with { type: 'json' };
import en from './en.json' with { type: 'json' };
import es from './es.json' with { type: 'json' };
import fr from './fr.json' with { type: 'json' };
import it from './it.json' with { type: 'json' };
import ru from './ru.json' with { type: 'json' };
import zhHans from './zh-Hans.json' with { type: 'json' };

export type MessageId = keyof typeof en;

/** ICU messages. A language that lacks one does not compile. */
export const MESSAGES: Record<Language, Record<MessageId, string>> = { en, fr, de, it, ru, 'zh-Hans': zhHans, es };
