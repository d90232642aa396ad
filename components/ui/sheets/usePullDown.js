import { useRef, useState } from 'react';
import { Animated } from 'react-native';

const FAR_ENOUGH = 72;

/** `grip` holds the props of the part to drag, and `pulled` is the style that follows the finger. */
export function usePullDown(onLetGo) {
  const [translateY] = useState(() => new Animated.Value(0));
  const start = useRef(0);
  const distanceOf = ({ nativeEvent }) => Math.max(nativeEvent.pageY - start.current, 0);
  const grip = {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent }) {
      start.current = nativeEvent.pageY;
    },
    onResponderMove: (event) => translateY.setValue(distanceOf(event)),
    onResponderTerminate: () => translateY.setValue(0),
    onResponderRelease(event) {
      translateY.setValue(0);
      if (distanceOf(event) > FAR_ENOUGH) onLetGo();
    },
  };
  return { grip, pulled: { transform: [{ translateY }] } };
}
