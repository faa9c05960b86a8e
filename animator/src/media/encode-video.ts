import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { FRAMES_PER_SECOND } from '../motion/timelines';
import { SAMPLE_RATE } from './synthesize-sound';

export const VIDEO_SIZE = { width: 1280, height: 720 };

// prettier-ignore
function listArguments(soundPath: string, videoPath: string): string[] {
  return [
    '-v', 'error',
    '-f', 'rawvideo', '-pix_fmt', 'yuv420p', '-s', `${VIDEO_SIZE.width}x${VIDEO_SIZE.height}`,
    '-r', `${FRAMES_PER_SECOND}`, '-i', 'pipe:0',
    '-f', 'f32le', '-ar', `${SAMPLE_RATE}`, '-ac', '1', '-i', soundPath,
    // One thread, because clips are encoded in parallel.
    '-c:v', 'libx264', '-profile:v', 'main', '-level', '3.1', '-preset', 'veryfast', '-crf', '24', '-threads', '1',
    '-g', '600', '-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'bt709', '-color_range', 'tv',
    '-c:a', 'aac', '-b:a', '40k',
    '-movflags', '+faststart', '-fflags', '+bitexact', videoPath,
  ];
}

/** Encodes yuv420p `images` and mono `sound` with ffmpeg, and returns the MP4 file's bytes. */
export async function encodeVideo(images: Iterable<Uint8Array>, sound: Uint8Array): Promise<Buffer> {
  const directory = await mkdtemp(join(tmpdir(), 'animator-'));
  try {
    const soundPath = join(directory, 'sound.raw');
    const videoPath = join(directory, 'video.mp4');
    await writeFile(soundPath, sound);
    const ffmpeg = spawn('ffmpeg', listArguments(soundPath, videoPath), { stdio: ['pipe', 'ignore', 'inherit'] });
    await Promise.all([once(ffmpeg, 'close'), pipeline(images, ffmpeg.stdin)]);
    if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg exited with code ${ffmpeg.exitCode}`);
    return await readFile(videoPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}
