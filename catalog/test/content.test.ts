import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { EQUIPMENT, MUSCLES } from '@workout/core/model/exercise';
import { LANGUAGES } from '@workout/core/model/language';
import { GOALS } from '@workout/core/model/workout';
import { describe, expect, test } from 'vitest';
import snapshotSource from '../snapshot/source.json';
import { buildCatalogContent, hashCatalogContent } from '../src/content';
import { MEDIA_DIRECTORY, readMediaManifest } from '../src/media-manifest';

const content = buildCatalogContent();
const { exercises, workouts } = content;
const findExercise = (item) => exercises.find(({ id }) => id === item.exerciseId);
const findDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test('the snapshot is up to date (npm run catalog)', () => {
  expect(snapshotSource.contentHash).toBe(hashCatalogContent(content));
});

describe('the library', () => {
  test('has at least 300 exercises', () => {
    expect(exercises.length).toBeGreaterThanOrEqual(300);
  });

  test.each(MUSCLES)('has at least 12 exercises for the muscle %s', (muscle) => {
    expect(exercises.filter(({ primaryMuscle }) => primaryMuscle === muscle).length).toBeGreaterThanOrEqual(12);
  });

  test.each(EQUIPMENT)('has at least 12 exercises with the equipment %s', (kind) => {
    expect(exercises.filter(({ equipment }) => equipment === kind).length).toBeGreaterThanOrEqual(12);
  });

  test('has at least 60 exercises that need nothing', () => {
    expect(exercises.filter(({ needs }) => needs.length === 0).length).toBeGreaterThanOrEqual(60);
  });

  test.each(LANGUAGES)('repeats no name or sentence in %s', (language) => {
    const texts = exercises.flatMap((exercise) => [
      exercise.names[language],
      ...exercise.instructions[language],
      exercise.commonMistake[language],
    ]);
    expect(findDuplicates(texts)).toEqual([]);
  });

  test('gives an exercise the same number of steps in every language', () => {
    const countStepVariants = ({ instructions }) =>
      new Set(Object.values(instructions).map((steps) => steps.length)).size;
    expect(exercises.filter((exercise) => countStepVariants(exercise) > 1)).toEqual([]);
  });

  test('uses each English name or alias for one exercise only', () => {
    const names = exercises.flatMap((exercise) => [
      ...new Set([exercise.names.en, ...exercise.aliases].map((name) => name.toLowerCase())),
    ]);
    expect(findDuplicates(names)).toEqual([]);
  });
});

describe('the media', () => {
  const fileNames = readdirSync(MEDIA_DIRECTORY).filter((fileName) => fileName !== 'manifest.json');

  test('are one video and one thumbnail per exercise', () => {
    expect(fileNames.sort()).toEqual(exercises.flatMap(({ id }) => [`${id}.mp4`, `${id}.webp`]).sort());
  });

  test('differ between all exercises', () => {
    expect(findDuplicates(Object.values(readMediaManifest()).map(({ contentHash }) => contentHash))).toEqual([]);
  });

  test('total at most 120 MB', () => {
    const totalBytes = fileNames.reduce((sum, fileName) => sum + statSync(join(MEDIA_DIRECTORY, fileName)).size, 0);
    expect(totalBytes).toBeLessThanOrEqual(120_000_000);
  });

  test('are 1280×720 H.264 Main with AAC, with the index before the data', () => {
    const H264_MAIN_PROFILE = 77;
    for (const { id } of exercises) {
      const bytes = readFileSync(join(MEDIA_DIRECTORY, `${id}.mp4`));
      const header = bytes.subarray(0, bytes.indexOf('mdat'));
      // The width and height are 28 bytes after the type of the visual sample entry.
      const sizeOffset = header.indexOf('avc1', header.indexOf('stsd')) + 28;
      const format = {
        width: header.readUInt16BE(sizeOffset),
        height: header.readUInt16BE(sizeOffset + 2),
        profile: header[header.indexOf('avcC') + 5],
        hasAac: header.includes('mp4a'),
      };
      expect(format, id).toEqual({ width: 1280, height: 720, profile: H264_MAIN_PROFILE, hasAac: true });
    }
  });
});

describe('the ready-made workouts', () => {
  test('are one per goal', () => {
    expect(workouts.map(({ goal }) => goal).sort()).toEqual([...GOALS].sort());
  });

  test('use only exercises of the library', () => {
    expect(workouts.flatMap(({ items }) => items).filter((item) => !findExercise(item))).toEqual([]);
  });

  test.each(workouts)('$id starts with a warm-up', ({ items }) => {
    for (const item of items.slice(0, 2)) expect(['cardio', 'mobility']).toContain(findExercise(item).movementPattern);
  });

  test('need no equipment for a beginner', () => {
    expect(workouts.find(({ goal }) => goal === 'beginner').items.flatMap((item) => findExercise(item).needs)).toEqual(
      [],
    );
  });
});
