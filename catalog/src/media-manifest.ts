import { readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import * as v from 'valibot';

/** Holds `<exercise id>.mp4`, `<exercise id>.webp` and the manifest. */
export const MEDIA_DIRECTORY = join(import.meta.dirname, '../media');
const MANIFEST_PATH = join(MEDIA_DIRECTORY, 'manifest.json');

const MediaEntrySchema = v.object({
  /** Hash of the renderer's inputs; an exercise is rendered again when it changes. */
  inputHash: v.string(),
  /** Short hash of the video and thumbnail bytes; versions their URLs. */
  contentHash: v.string(),
  videoSeconds: v.number(),
  videoBytes: v.number(),
});
export type MediaEntry = v.InferOutput<typeof MediaEntrySchema>;

/** Keyed by exercise id. */
export type MediaManifest = Record<string, MediaEntry>;

export function readMediaManifest(): MediaManifest {
  return v.parse(v.record(v.string(), MediaEntrySchema), JSON.parse(readFileSync(MANIFEST_PATH, 'utf8')));
}

export function writeMediaManifest(manifest: MediaManifest): void {
  const sortedEntries = Object.entries(manifest).sort(([left], [right]) => left.localeCompare(right, 'en'));
  // Renaming is atomic, so an interrupted or concurrent run never sees half a manifest.
  const temporaryPath = `${MANIFEST_PATH}.${process.pid}`;
  writeFileSync(temporaryPath, `${JSON.stringify(Object.fromEntries(sortedEntries), null, 2)}\n`);
  renameSync(temporaryPath, MANIFEST_PATH);
}
