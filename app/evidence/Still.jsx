import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFileUri } from '../../src/shared/media/useFileUri';
import { ClipSurface, useClip } from './clip';

/** A stored picture that fills its parent. */
export function FileImage({ uri, ...props }) {
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel=""
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
      {...props}
    />
  );
}

function Layer({ fileId }) {
  return <FileImage uri={useFileUri(fileId).uri} />;
}

function FirstFrame({ fileId }) {
  return <ClipSurface player={useClip(fileId).player} />;
}

/** Returns `{ isLoading, error }` for `Still`. `error` is set only if it has no file to display. */
export function useStillStatus({ originalId, thumbId, printId }) {
  const thumbnail = useFileUri(thumbId);
  const image = useFileUri(printId ?? originalId);
  if (thumbnail.uri || image.uri) return { isLoading: false, error: null };
  return { isLoading: !image.error, error: image.error ?? null };
}

/**
 * The best screen-sized picture of a piece of evidence. Each better copy is laid over the last as it
 * is made or arrives, so nothing flickers; until the first, the original stands in.
 */
export default function Still({ evidence: { type, originalId, thumbId, printId } }) {
  const [hadCopy] = useState(Boolean(printId));
  if (type === 'video' && !printId) return <FirstFrame fileId={originalId} />;
  return [thumbId, type === 'photo' && !hadCopy && originalId, printId]
    .filter(Boolean)
    .map((fileId) => <Layer key={fileId} fileId={fileId} />);
}
