import { resolveObjectURL } from 'node:buffer';
import { VIDEO_STOP_BYTES } from '../../lib/cameraSettings';
import { record } from '../../lib/webCamera';

let recorder;

beforeEach(() => {
  recorder = { start: jest.fn(), stop: jest.fn(() => recorder.onstop()) };
  globalThis.MediaRecorder = jest.fn(() => recorder);
  globalThis.MediaRecorder.isTypeSupported = (mimeType) => mimeType === 'video/webm';
});

const emitChunk = (byteCount) =>
  recorder.ondataavailable({ data: new Blob([Buffer.alloc(byteCount)]) });

test('a browser without MP4 support records WebM', () => {
  expect(record().mime).toBe('video/webm');
});

test('a recording continues below the size limit', () => {
  record();
  emitChunk(VIDEO_STOP_BYTES - 1);
  expect(recorder.stop).not.toHaveBeenCalled();
});

test('a recording stops at the size limit and keeps every chunk', async () => {
  const { taken } = record();
  emitChunk(VIDEO_STOP_BYTES - 1);
  emitChunk(1);
  const { uri } = await taken;
  expect(resolveObjectURL(uri).size).toBe(VIDEO_STOP_BYTES);
});

test('a recording without data rejects', async () => {
  const { stop, taken } = record();
  stop();
  await expect(taken).rejects.toThrow('empty');
});
