import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { SIGNATURE, strokePath } from '#invoicing/signature.js';
import { light } from '../../theme/tokens';
import Icon from './Icon';

// A finger at rest reports many points that add nothing to the line.
const LEAST_MOVE = 1.5;

function extended(strokes, { x, y }) {
  const stroke = strokes[strokes.length - 1];
  if (!stroke) return strokes;
  const [lastX, lastY] = stroke[stroke.length - 1];
  if (Math.hypot(x - lastX, y - lastY) < LEAST_MOVE) return strokes;
  return [...strokes.slice(0, -1), [...stroke, [x, y]]];
}

const penFor = (setStrokes) =>
  Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => setStrokes((strokes) => [...strokes, [[x, y]]]))
    .onUpdate((point) => setStrokes((strokes) => extended(strokes, point)));

/** Paper to sign on, white in both themes. `setStrokes` is the setter of the `strokes` state. */
export default function SignaturePad({ label, strokes, setStrokes }) {
  const [pen] = useState(() => penFor(setStrokes));
  return (
    <GestureDetector gesture={pen}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.pad}>
        <View style={styles.rule}>
          <Icon name="x" size={16} color={light.colors.outline} />
        </View>
        <Svg width="100%" height="100%" style={styles.ink}>
          <Path
            d={strokes.map(strokePath).join('')}
            fill="none"
            stroke={SIGNATURE.ink}
            strokeWidth={SIGNATURE.penWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pad: {
    height: 200,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: light.radius.control,
    borderColor: light.colors.outline,
    backgroundColor: light.colors.surface,
  },
  rule: {
    position: 'absolute',
    left: light.space.lg,
    right: light.space.lg,
    bottom: 44,
    paddingBottom: light.space.xs,
    borderBottomWidth: 1,
    borderColor: light.colors.outline,
    pointerEvents: 'none',
  },
  ink: { pointerEvents: 'none' },
});
