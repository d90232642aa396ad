import { createHash } from 'node:crypto';

/** The SHA-256 of bytes or text, in hex. */
export const sha256 = (content) => createHash('sha256').update(content).digest('hex');
