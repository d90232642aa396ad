import { LIMITS } from '#invoicing/limits.js';
import { fixed, id, instant, integer, listOf, note, oneOf, real, required, text } from '../columns';

export const evidenceTables = {
  evidence: {
    audience: 'project',
    columns: {
      projectId: required(id),
      type: required(fixed(oneOf('photo', 'video'))),
      source: required(fixed(oneOf('camera', 'import'))),
      capturedAt: required(fixed(instant)),
      utcOffsetMinutes: required(fixed(integer)),
      // `off` when the plan or the source gives no coordinates at all.
      locationState: fixed(oneOf('off', 'located', 'unavailable')),
      lat: fixed(real),
      lng: fixed(real),
      accuracyM: fixed(real),
      sha256: fixed(text(64)),
      // Of the upright picture.
      width: integer,
      height: integer,
      durationMs: integer,
      stage: oneOf('before', 'during', 'after'),
      annotations: listOf(LIMITS.marks),
      note,
    },
    // The hash is written last, together with the place: that seals the shot.
    ready: (evidence) => evidence.sha256 !== null,
    workerMay: (evidence, _before, memberId) => evidence.createdBy === memberId,
    feature: (evidence, before) => !before && evidence.type === 'video' && 'video',
    label: (evidence) => evidence.type,
    indexes: ['(projectId, capturedAt)', '(capturedAt)', '(id) where sha256 is null'],
  },
};
