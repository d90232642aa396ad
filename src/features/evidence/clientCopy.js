// What may leave the app: stamped copies only, never an original.
import { drawableMarks, shapesOf } from '#invoicing/annotations.js';
import { stampTime } from '#invoicing/stamp.js';
import { Refusal } from '../../../lib/errors';
import { t } from '../../i18n';
import { fileOf } from '../../shared/media/localFiles';
import { localPathOf } from '../../shared/media/openFile';

async function stampedFile(store, evidence, variant) {
  const file = await fileOf(store, evidence.id, variant);
  if (!file) throw new Refusal(t('evidence.share.notStamped'));
  const path = await localPathOf(store, file);
  const time = stampTime(evidence).slice(0, 19).replace(/:/g, '.');
  const name = `${evidence.projectName} ${time}${path.slice(path.lastIndexOf('.'))}`;
  return { ...file, path, name };
}

function skiaShapes(mark, { width, height }) {
  const { paths, texts } = shapesOf(mark, width, height);
  return [
    ...paths.map(({ d, fill, ...line }) => ({ path: d, fill: fill !== 'none' && fill, ...line })),
    ...texts.map(({ fontSize, ...text }) => ({ ...text, size: fontSize, align: 'center' })),
  ];
}

/** A video's stamped clip as `{ path, name, mime }`. Refuses while it has none. */
export async function stampedClip(store, evidence) {
  const { path, name, mime } = await stampedFile(store, evidence, 'stamped');
  return { path, name, mime };
}

/**
 * The stamped photo at full size, or a video's stamped frame, with the marks burned in, as
 * `{ content, name, mime }`. `renderImage` is lib/skia.js's.
 */
export async function markedPicture(store, renderImage, evidence) {
  const file = await stampedFile(store, evidence, evidence.type === 'video' ? 'print' : 'stamped');
  const { name, mime } = file;
  const bytes = await store.files.read(file.path);
  const shapes = drawableMarks(evidence.annotations).flatMap((mark) => skiaShapes(mark, file));
  if (!shapes.length) return { content: bytes, name, mime };

  const drawn = await renderImage({ bytes, shapes, copies: [{ quality: 90 }] });
  if (!drawn) throw new Refusal(t('evidence.share.damaged'));
  return { content: drawn.copies[0].bytes, name, mime };
}
