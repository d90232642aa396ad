import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Camera from '../../lib/Camera';

/** The live picture behind the controls. Pinching it zooms. */
export default function Viewfinder({ camera }) {
  const pinch = Gesture.Pinch()
    .enabled(Boolean(camera.canZoom))
    .runOnJS(true)
    .onChange(({ scaleChange }) => camera.zoomBy(Math.log(scaleChange) / 2));
  return (
    <GestureDetector gesture={pinch}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {camera.live && <Camera key={camera.viewKey} {...camera.view} />}
      </View>
    </GestureDetector>
  );
}
