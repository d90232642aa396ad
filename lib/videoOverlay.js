// Needs WebCodecs: it runs in a web worker in browsers, and in a DOM component on phones.
import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  Quality,
  WEBM,
} from 'mediabunny';
import { LIMITS } from '#invoicing/limits.js';
import { VIDEO_BITS_PER_SECOND } from './cameraSettings';

// The picture's share of the size limit. The rest is for the sound and the encoder's overshoot.
const PICTURE_BITS = LIMITS.videoBytes * 8 * 0.85;

/**
 * Lays the PNG `overlay` over each upright frame of the Blob `clip`. Resolves to an MP4's bytes, or
 * to null if this device cannot carry both the picture and the sound over.
 */
export async function overlayClip(clip, overlay) {
  const input = new Input({ source: new BlobSource(clip), formats: [MP4, QTFF, WEBM] });
  const stamp = await createImageBitmap(new Blob([overlay], { type: 'image/png' }));
  try {
    const canvas = new OffscreenCanvas(stamp.width, stamp.height);
    const context = canvas.getContext('2d', { alpha: false });
    const bitrate = Math.min(VIDEO_BITS_PER_SECOND, PICTURE_BITS / (await input.computeDuration()));
    const target = new BufferTarget();
    const conversion = await Conversion.init({
      input,
      output: new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target }),
      tracks: 'primary',
      tags: {},
      showWarnings: false,
      video: {
        quality: new Quality({ bitrate: Math.round(bitrate) }),
        allowTransformationMetadata: false,
        process(sample) {
          sample.drawWithFit(context, { fit: 'contain' });
          context.drawImage(stamp, 0, 0);
          return canvas;
        },
      },
    });
    if (!conversion.isValid || conversion.discardedTracks.length) return null;
    await conversion.execute();
    return new Uint8Array(target.buffer);
  } finally {
    stamp.close();
    input.dispose();
  }
}
