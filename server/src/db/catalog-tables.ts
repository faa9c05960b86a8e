// The functions that these constraints call, and the triggers of these tables, are in the migrations.
import { EQUIPMENT, GEAR, MOVEMENT_PATTERNS, MUSCLES, WEIGHT_MODES, type Exercise } from '@workout/core/model/exercise';
import type { Language } from '@workout/core/model/language';
import { GOALS, type WorkoutItem } from '@workout/core/model/workout';
import { sql } from 'drizzle-orm';
import { bigint, boolean, check, integer, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { isOneOf, TIMESTAMP_OPTIONS, toTextArray } from './columns';

type LocalizedText = Record<Language, string>;

const SLUG_PATTERN = sql.raw(`'^[a-z0-9_-]{1,64}$'`);
const MEDIA_URL_PATTERN = sql.raw(`'^(/media/|https://)[!-~]+$'`);

const editTrackingColumns = {
  /** Maps each column that an editor changed to its value. Loading a catalog keeps these. */
  editorChanges: jsonb().notNull().default({}),
  updatedAt: timestamp(TIMESTAMP_OPTIONS).notNull().defaultNow(),
};

export const exercises = pgTable(
  'exercises',
  {
    id: text().primaryKey(),
    names: jsonb().$type<LocalizedText>().notNull(),
    aliases: text().array().notNull().default([]),
    instructions: jsonb().$type<Exercise['instructions']>().notNull(),
    commonMistake: jsonb().$type<LocalizedText>().notNull(),
    primaryMuscle: text({ enum: MUSCLES }).notNull(),
    secondaryMuscles: text({ enum: MUSCLES }).array().notNull().default([]),
    equipment: text({ enum: EQUIPMENT }).notNull(),
    needs: text({ enum: GEAR }).array().notNull().default([]),
    difficulty: integer().$type<Exercise['difficulty']>().notNull(),
    movementPattern: text({ enum: MOVEMENT_PATTERNS }).notNull(),
    weightMode: text({ enum: WEIGHT_MODES }).notNull(),
    isPerSide: boolean().notNull().default(false),
    measure: text().$type<Exercise['measure']>().notNull(),
    videoUrl: text().notNull(),
    thumbUrl: text().notNull(),
    videoSeconds: integer().notNull(),
    videoBytes: integer().notNull(),
    isRetired: boolean().notNull().default(false),
    ...editTrackingColumns,
  },
  (table) => [
    check('id_is_slug', sql`${table.id} ~ ${SLUG_PATTERN}`),
    check('names_in_every_language', sql`is_localized_text(${table.names}, 100)`),
    check('aliases_not_blank', sql`is_text_list(to_jsonb(${table.aliases}), 0, 100)`),
    check('three_to_six_steps_in_every_language', sql`is_localized_steps(${table.instructions})`),
    check('common_mistake_in_every_language', sql`is_localized_text(${table.commonMistake}, 500)`),
    check('primary_muscle_known', isOneOf(table.primaryMuscle, MUSCLES)),
    check(
      'secondary_muscles_known',
      sql`${table.secondaryMuscles} <@ array_remove(${toTextArray(MUSCLES)}, ${table.primaryMuscle})`,
    ),
    check('equipment_known', isOneOf(table.equipment, EQUIPMENT)),
    check('needs_known', sql`${table.needs} <@ ${toTextArray(GEAR)}`),
    check('difficulty_1_to_3', sql`${table.difficulty} between 1 and 3`),
    check('movement_pattern_known', isOneOf(table.movementPattern, MOVEMENT_PATTERNS)),
    check('weight_mode_known', isOneOf(table.weightMode, WEIGHT_MODES)),
    check('measure_known', isOneOf(table.measure, ['reps', 'duration'])),
    check('video_url_is_media_path_or_https', sql`${table.videoUrl} ~ ${MEDIA_URL_PATTERN}`),
    check('thumb_url_is_media_path_or_https', sql`${table.thumbUrl} ~ ${MEDIA_URL_PATTERN}`),
    check('video_size_positive', sql`${table.videoSeconds} > 0 and ${table.videoBytes} > 0`),
  ],
);

export const readyMadeWorkouts = pgTable(
  'ready_made_workouts',
  {
    id: text().primaryKey(),
    goal: text({ enum: GOALS }).notNull().unique(),
    titles: jsonb().$type<LocalizedText>().notNull(),
    descriptions: jsonb().$type<LocalizedText>().notNull(),
    items: jsonb().$type<WorkoutItem[]>().notNull(),
    ...editTrackingColumns,
  },
  (table) => [
    check('id_is_slug', sql`${table.id} ~ ${SLUG_PATTERN}`),
    check('goal_known', isOneOf(table.goal, GOALS)),
    check('titles_in_every_language', sql`is_localized_text(${table.titles}, 60)`),
    check('descriptions_in_every_language', sql`is_localized_text(${table.descriptions}, 500)`),
    check('items_within_limits', sql`are_valid_workout_items(${table.items})`),
  ],
);

/** Has exactly one row. */
export const catalogState = pgTable('catalog_state', {
  version: bigint({ mode: 'number' }).notNull(),
  /** The version of the newest snapshot that was loaded. It equals `version` until an editor changes a row. */
  snapshotVersion: bigint({ mode: 'number' }).notNull(),
});
