'use dom';

import { fromByteArray, toByteArray } from 'base64-js';
import { useEffect, useEffectEvent } from 'react';
import { overlayClip } from './videoOverlay';

const PIECE_BYTES = 768 * 1024;

/** Runs one job of videoStamp.js inside a phone's web view. It draws nothing. */
export default function VideoStampPage({ overlay, readPiece, writePiece, onDone, onFailure }) {
  async function stamp() {
    const pieces = [];
    for (let piece; (piece = await readPiece(pieces.length));) pieces.push(toByteArray(piece));
    const copy = await overlayClip(new Blob(pieces), Uint8Array.from(overlay));
    if (!copy) return false;
    for (let at = 0; at < copy.length; at += PIECE_BYTES) {
      await writePiece(fromByteArray(copy.subarray(at, at + PIECE_BYTES)));
    }
    return true;
  }

  const start = useEffectEvent(() => stamp().then(onDone, (error) => onFailure(error.message)));
  useEffect(() => {
    start();
  }, []);

  return null;
}
