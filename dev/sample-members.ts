import type { Language } from '@workout/core/model/language';

export interface SampleMember {
  displayName: string;
  language: Language;
  bio: string;
  geohash: string;
  color: string;
  /** Maps the exercise whose still is posted to its caption. */
  posts: Record<string, string>;
  comment: string;
  supportQuestion?: string;
  sessionCount?: number;
}

/** The first three live in Berlin, and the others in Paris, Madrid, Rome, Moscow and Shanghai. */
export const SAMPLE_MEMBERS: SampleMember[] = [
  {
    displayName: 'Mia',
    language: 'en',
    bio: 'Lifting three times a week. Chasing a 100 kg squat.',
    geohash: 'u33db',
    color: '#ffe3d6',
    sessionCount: 24,
    comment: 'Strong! Keep it up.',
    posts: { 'barbell-back-squat': '90 kg for ten. The hundred is getting close.', 'pull-up': 'First strict pull-up!' },
  },
  {
    displayName: 'Jonas',
    language: 'de',
    bio: 'Kettlebells im Hinterhof.',
    geohash: 'u33db',
    color: '#dcebff',
    comment: 'Saubere Technik!',
    supportQuestion: 'Wie schwer sollte meine erste Kettlebell sein?',
    posts: { 'kettlebell-swing': '200 Swings vor dem Frühstück.', 'push-up': 'Tag 30 geschafft.' },
  },
  {
    displayName: 'Amara',
    language: 'en',
    bio: 'Runner learning to love leg day.',
    geohash: 'u33dc',
    color: '#e0f3df',
    comment: 'This got me off the sofa today.',
    supportQuestion: 'My knees drift inward when I squat. What should I practice?',
    posts: { 'reverse-lunge': 'Lunges are finally feeling steady.', 'side-plank': 'A full minute on each side.' },
  },
  {
    displayName: 'Camille',
    language: 'fr',
    bio: 'Mobilité tous les matins.',
    geohash: 'u09tv',
    color: '#f1e2ff',
    comment: 'Bravo, quelle progression !',
    supportQuestion: 'Puis-je faire les étirements tous les jours ?',
    posts: { 'downward-dog': 'Dix minutes pour bien commencer la journée.' },
  },
  {
    displayName: 'Diego',
    language: 'es',
    bio: 'Powerlifting los fines de semana.',
    geohash: 'ezjmg',
    color: '#fff0c9',
    comment: '¡A por la siguiente marca!',
    posts: { 'barbell-deadlift': 'Nueva marca: 160 kg.', 'barbell-bench-press': 'Lunes de banca.' },
  },
  {
    displayName: 'Giulia',
    language: 'it',
    bio: 'Due manubri e un tappetino.',
    geohash: 'sr2yk',
    color: '#ffdfe8',
    comment: 'Grande!',
    posts: { 'dumbbell-curl': 'Allenamento in salotto, fatto.' },
  },
  {
    displayName: 'Ivan',
    language: 'ru',
    bio: 'Турник и брусья круглый год.',
    geohash: 'ucfv0',
    color: '#d9f2f2',
    comment: 'Отличная работа!',
    posts: { 'overhead-press': 'Наконец-то 60 кг над головой.' },
  },
  {
    displayName: 'Lin',
    language: 'zh-Hans',
    bio: '每天进步一点点。',
    geohash: 'wtw3s',
    color: '#e8e6dc',
    comment: '加油！',
    posts: { plank: '平板支撑两分钟，打卡。' },
  },
];
