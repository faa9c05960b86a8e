import { createHash } from 'node:crypto';
import type { Catalog } from '@workout/core/model/catalog';
import { readExerciseDefinitions, readWorkoutDefinitions } from './definitions';
import { readMediaManifest } from './media-manifest';

type CatalogContent = Omit<Catalog, 'version'>;

/** Joins the definition files with the rendered media. */
export function buildCatalogContent(): CatalogContent {
  const manifest = readMediaManifest();
  const exercises = readExerciseDefinitions().map((definition) => {
    const media = manifest[definition.id];
    if (!media) throw new Error(`Exercise ${definition.id} has no media. Run: npm run videos`);
    return {
      ...definition,
      videoUrl: `/media/${definition.id}.mp4?v=${media.contentHash}`,
      thumbUrl: `/media/${definition.id}.webp?v=${media.contentHash}`,
      videoSeconds: Math.ceil(media.videoSeconds),
      videoBytes: media.videoBytes,
      isRetired: false,
    };
  });
  return { exercises, workouts: readWorkoutDefinitions() };
}

export function hashCatalogContent(content: CatalogContent): string {
  return createHash('sha256').update(JSON.stringify(content)).digest('hex');
}
