import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../../support/scratch';

function runFfmpeg(videoBytes, outputOptions) {
  const inputPath = path.join(scratchFolder(), 'video');
  writeFileSync(inputPath, videoBytes);
  const args = ['-v', 'error', '-i', inputPath, ...outputOptions, '-'];
  return execFileSync('ffmpeg', args, { maxBuffer: 2 ** 28 });
}

/** Decodes the frame at one second into a PNG. */
export const decodeFrame = (videoBytes) =>
  runFfmpeg(videoBytes, ['-ss', '1', '-frames:v', '1', '-c:v', 'png', '-f', 'image2pipe']);

/** Returns the audio track's peak amplitude, from 0 to 1. */
export function measureAudioPeak(videoBytes) {
  const samples = new Int8Array(runFfmpeg(videoBytes, ['-vn', '-f', 's8']));
  return samples.reduce((peak, sample) => Math.max(peak, sample), 0) / 127;
}
