import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVideoJob } from './videoJob';
import VideoStampPage from './VideoStampPage';

const abandon = () => void useVideoJob.getState().job?.onFailure('The web view was closed.');

// Left alone, a page that the system has ended would be reloaded and run out of memory again.
const WEB_VIEW = { onContentProcessDidTerminate: abandon, onRenderProcessGone: abandon };

/** The unseen web view in which `burnStamp` does its work. Mount it once. */
export default function VideoStampHost() {
  const { job } = useVideoJob();
  useEffect(() => abandon, []);
  if (!job) return null;
  const { id, ...props } = job;
  return (
    <View aria-hidden style={styles.unseen}>
      <VideoStampPage key={id} {...props} dom={WEB_VIEW} />
    </View>
  );
}

// A web view with no size is suspended.
const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0.01, pointerEvents: 'none' },
});
