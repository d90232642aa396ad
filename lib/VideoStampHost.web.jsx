// A browser stamps clips in a worker, with nothing to mount.
export default function VideoStampHost() {
  return null;
}
