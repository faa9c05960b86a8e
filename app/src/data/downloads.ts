import type { ExerciseSummary } from '@workout/core/model/exercise';
import { useCallback } from 'react';
import { createStore, useStore } from 'zustand';
import type { Device, FileCache } from '../device/device';
import { useAppData, type BaseData, type Downloads } from './app-data';
import { useCatalog } from './catalog';
import { EMPTY_ACCOUNT_RECORDS } from './records';
import { createRetryingTask } from './retrying-task';
import { useLoaded } from './use-loaded';

const PARALLEL_DOWNLOAD_COUNT = 6;
// From this many sessions on, all thumbnails (2.5 MB) are worth having offline.
const REGULAR_SESSION_COUNT = 3;

export function resolveMediaUrl(device: Device, mediaUrl: string): string {
  return mediaUrl.startsWith('/') ? device.apiUrl + mediaUrl : mediaUrl;
}

/** Maps `/media/plank.mp4?v=1a` to `_media_plank_mp4_v_1a.mp4`. iOS needs the extension to play a file. */
function getFileName(mediaUrl: string): string {
  const extension = /(\.\w+)(\?|$)/.exec(mediaUrl)?.[1] ?? '';
  return mediaUrl.replace(/[^\w-]/g, '_').slice(-200) + extension;
}

/** Returns the media of the requested exercises, and of the member's own, planned, started and past workouts. */
function listRequiredUrls({ account, catalog, deviceStore }: BaseData): string[] {
  const { exercises, exercisesById, workouts: readyMadeWorkouts } = catalog.getState();
  const { preferences } = deviceStore.state.getState();
  const records = account.getState()?.store.state.getState() ?? EMPTY_ACCOUNT_RECORDS;

  const usedWorkoutIds = new Set(
    [...Object.values(records.plan), ...Object.values(records.session)].map(({ workoutId }) => workoutId),
  );
  const workouts = [...Object.values(records.workout), ...readyMadeWorkouts.filter(({ id }) => usedWorkoutIds.has(id))];
  // In order of priority.
  const exerciseIds = new Set([
    ...(records.local.activeSession?.items.map((item) => item.target.exerciseId) ?? []),
    ...(preferences.downloadedExerciseIds ?? []),
    ...workouts.flatMap((workout) => workout.items.map((item) => item.exerciseId)),
    ...(preferences.isLibraryDownloaded ? listLibrary(exercises).map(({ id }) => id) : []),
  ]);
  const mediaUrls = [...exerciseIds]
    .flatMap((id) => exercisesById.get(id) ?? [])
    .flatMap(({ videoUrl, thumbUrl }) => [videoUrl, thumbUrl]);
  const trainsRegularly = Object.keys(records.session).length >= REGULAR_SESSION_COUNT;
  const thumbnailUrls = trainsRegularly ? listLibrary(exercises).map(({ thumbUrl }) => thumbUrl) : [];
  return [...new Set([...mediaUrls, ...thumbnailUrls])];
}

function listLibrary(exercises: readonly ExerciseSummary[]): ExerciseSummary[] {
  return exercises.filter((exercise) => !exercise.isRetired);
}

async function downloadMissingFiles(
  data: BaseData,
  fileCache: FileCache,
  fileNames: Downloads['fileNames'],
  signal: AbortSignal,
): Promise<void> {
  const failedUrls = new Set<string>();
  while (!signal.aborted) {
    // Listed again for each batch, so that a cancellation or a newly started workout takes effect at once.
    const urls = listRequiredUrls(data)
      .filter((url) => !failedUrls.has(url) && !fileNames.getState().has(getFileName(url)))
      .slice(0, PARALLEL_DOWNLOAD_COUNT);
    await Promise.all(
      urls.map((url) =>
        fileCache.downloadFile(resolveMediaUrl(data.device, url), getFileName(url)).catch(() => failedUrls.add(url)),
      ),
    );
    const downloadedUrls = urls.filter((url) => !failedUrls.has(url));
    if (downloadedUrls.length === 0) break;
    fileNames.setState(new Set([...fileNames.getState(), ...downloadedUrls.map(getFileName)]), true);
  }
  if (failedUrls.size > 0) throw new Error(`Downloads failed: ${[...failedUrls].join(', ')}`);
}

/** Keeps the file cache equal to the required media. */
export async function openDownloads(data: BaseData): Promise<Downloads> {
  const { fileCache } = data.device;
  const initialNames = new Set(await fileCache?.listFileNames());
  const fileNames = createStore<ReadonlySet<string>>(() => initialNames);
  const task = createRetryingTask({
    async run(signal) {
      if (!fileCache) return;
      // Without the sessions, the videos of past workouts would be deleted.
      await data.account.getState()?.store.deferredLoad;
      // Another tab, or the browser itself, can have changed the cache.
      const storedNames = await fileCache.listFileNames();
      const requiredNames = new Set(listRequiredUrls(data).map(getFileName));
      fileNames.setState(new Set(storedNames.filter((name) => requiredNames.has(name))), true);
      for (const name of storedNames) if (!requiredNames.has(name)) await fileCache.deleteFile(name);
      await downloadMissingFiles(data, fileCache, fileNames, signal);
    },
  });
  return { fileNames, task };
}

export function useIsDownloaded(mediaUrl: string): boolean {
  const fileName = getFileName(mediaUrl);
  return useStore(useAppData().downloads.fileNames, (fileNames) => fileNames.has(fileName));
}

/**
 * Returns the URI of the downloaded file, else the remote URL; undefined while resolving.
 * It does not switch to a download that completes later, since that would restart a playing video.
 */
export function useMediaUri(mediaUrl: string): string | undefined {
  const { device, downloads } = useAppData();
  const resolveUri = useCallback(() => {
    const fileName = getFileName(mediaUrl);
    const remoteUrl = resolveMediaUrl(device, mediaUrl);
    const localUri = downloads.fileNames.getState().has(fileName) ? device.fileCache?.getFileUri(fileName) : undefined;
    return Promise.resolve(localUri ?? remoteUrl).catch(() => remoteUrl);
  }, [device, downloads, mediaUrl]);
  return useLoaded(resolveUri);
}

export function useLibraryProgress(): { downloadedBytes: number; totalBytes: number; hasFailed: boolean } {
  const { downloads } = useAppData();
  const fileNames = useStore(downloads.fileNames);
  const hasFailed = useStore(downloads.task.status, ({ error }) => error !== undefined);
  const library = listLibrary(useCatalog().exercises);
  const sumBytes = (exercises: ExerciseSummary[]): number =>
    exercises.reduce((sum, { videoBytes }) => sum + videoBytes, 0);
  return {
    downloadedBytes: sumBytes(library.filter(({ videoUrl }) => fileNames.has(getFileName(videoUrl)))),
    totalBytes: sumBytes(library),
    hasFailed,
  };
}
