import { LIMITS } from '#invoicing/limits.js';

export const PHOTO_QUALITY = 0.92;

/** 720p at this rate fits about two minutes into the limit. */
export const VIDEO_BITS_PER_SECOND = 3_000_000;

/** Recording stops here, which leaves room for the last second and the file's index. */
export const VIDEO_STOP_BYTES = LIMITS.videoBytes - 1.5 * 1024 * 1024;

/** Whether `VIDEO_STOP_BYTES` ended a recording. Android's recorder stops at 95% of its limit. */
export const hasReachedVideoLimit = (byteCount) => byteCount >= VIDEO_STOP_BYTES * 0.94;

/** The moment of a clip that stands for it, late enough for the exposure to have settled. */
export const frameTimeOf = (seconds) => Math.min(0.5, seconds / 2);
