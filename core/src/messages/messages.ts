import type { Language } from '../model/language';
import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ru from './ru.json';
import zhHans from './zh-Hans.json';

export type MessageId = keyof typeof en;

/** ICU messages. A language that lacks one does not compile. */
export const MESSAGES: Record<Language, Record<MessageId, string>> = { en, fr, de, it, ru, 'zh-Hans': zhHans, es };
