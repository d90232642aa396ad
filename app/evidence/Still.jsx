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

/** Returns the load error when `Still` has no file to display (e.g. not downloaded), else null. */
export function useStillError({ originalId, thumbId, printId }) {
  const thumbnail = useFileUri(thumbId);
  const { error = null } = useFileUri(printId ?? originalId);
  return thumbnail.uri ? null : error;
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
