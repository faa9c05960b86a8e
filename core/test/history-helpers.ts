import { readFileSync } from 'node:fs';
import { readSnapshot } from '../../catalog/src/snapshot';
import { readHistory } from '../src/history/read-history';

export const { exercises } = readSnapshot();

export const loadSample = (fileName) => readFileSync(new URL(`history-files/${fileName}`, import.meta.url), 'utf8');
export const readInKilograms = (...lines) => readHistory(lines.join('\n'), { unit: 'kg', exercises });
export const listItems = (history) => history.sessions.flatMap((session) => session.items);
export const listSets = (history) => listItems(history).flatMap((item) => item.sets);
