// A player that keeps state and sends events as expo-video's does, and shows nothing.
jest.mock('expo-video', () => {
  const { EventEmitter } = jest.requireActual('node:events');
  const { useMemo } = jest.requireActual('react');

  function playerOf(source) {
    const events = new EventEmitter();
    queueMicrotask(() => events.emit('statusChange', { status: 'readyToPlay' }));
    const setPlaying = (isPlaying) => events.emit('playingChange', { isPlaying });
    return {
      source,
      currentTime: 0,
      duration: 12,
      play: () => setPlaying(true),
      pause: () => setPlaying(false),
      replay() {
        this.seekBy(-this.duration);
      },
      seekBy(seconds) {
        this.currentTime = Math.min(Math.max(this.currentTime + seconds, 0), this.duration);
        events.emit('timeUpdate', { currentTime: this.currentTime });
      },
      generateThumbnailsAsync: async () => [{ release: jest.fn() }],
      release: jest.fn(),
      addListener(name, listener) {
        events.on(name, listener);
        return { remove: () => events.off(name, listener) };
      },
    };
  }

  return {
    VideoView: 'VideoView',
    createVideoPlayer: playerOf,
    useVideoPlayer: (source) => useMemo(() => playerOf(source), [source]),
  };
});
