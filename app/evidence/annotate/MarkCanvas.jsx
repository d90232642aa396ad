import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, State } from 'react-native-gesture-handler';
import { G, Rect } from 'react-native-svg';
import { pointsIn } from '#invoicing/annotations.js';
import { shownMarks } from '../../../src/features/evidence/markEditor';
import { boundsOf } from '../../../src/features/evidence/markGeometry';
import { t } from '../../../src/i18n';
import { useTheme } from '../../../theme';
import Marks from '../Marks';
import { ON_BLACK } from '../onBlack';

const HANDLE_RADIUS = 16;
const LABEL_MARGIN = 5;

/** Returns `Rect` props: one outline around a text mark, or one per endpoint of other marks. */
function getSelectionOutlines(mark, size) {
  if (mark.kind === 'text') {
    const { x, y, width, height } = boundsOf(mark, size);
    return [
      {
        x: x - LABEL_MARGIN,
        y: y - LABEL_MARGIN,
        width: width + 2 * LABEL_MARGIN,
        height: height + 2 * LABEL_MARGIN,
        rx: LABEL_MARGIN,
      },
    ];
  }
  return pointsIn(mark, size.width, size.height).map(([x, y]) => ({
    x: x - HANDLE_RADIUS,
    y: y - HANDLE_RADIUS,
    width: 2 * HANDLE_RADIUS,
    height: 2 * HANDLE_RADIUS,
    rx: HANDLE_RADIUS,
  }));
}

/** The outlines are unfilled so that an arrow's tip stays visible. */
function Selection({ mark, size }) {
  const { primary } = useTheme().colors;
  return getSelectionOutlines(mark, size).map((outline, index) => (
    <G key={index} fill="none">
      <Rect {...outline} stroke={ON_BLACK.text} strokeWidth={5} />
      <Rect {...outline} stroke={primary} strokeWidth={2.5} />
    </G>
  ));
}

/**
 * The picture (`children`) with its marks, placed at `frame` within the parent. All of the parent
 * takes touches, so a stroke may begin or end beside the picture.
 */
export default function MarkCanvas({ editor, frame, tool, color, disabled, children }) {
  const { state, dispatch } = editor;
  const { left, top, width, height } = frame;
  const marks = shownMarks(state);

  const gesture = useMemo(() => {
    const spotOf = ({ x, y }) => [x - left, y - top];
    const move = (event) => dispatch({ type: 'move', spot: spotOf(event) });
    // The state is CANCELLED after a system edge swipe, an incoming call or a second pointer.
    const finishTouch = (event) =>
      dispatch({ type: event.state === State.CANCELLED ? 'cancelTouch' : 'up' });
    return Gesture.Pan()
      .withTestId('marks')
      .enabled(!disabled)
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onBegin((event) =>
        dispatch({ type: 'down', spot: spotOf(event), size: { width, height }, tool, color }),
      )
      .onStart((event) => move(event))
      .onUpdate((event) => move(event))
      .onFinalize((event) => finishTouch(event));
  }, [dispatch, disabled, tool, color, left, top, width, height]);

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <View
          accessible
          role="img"
          aria-label={t('evidence.annotate.picture', { count: state.marks.length })}
          style={[styles.picture, frame]}
        >
          {children}
          <Marks marks={marks} width={width} height={height}>
            {state.selected !== null && <Selection mark={marks[state.selected]} size={frame} />}
          </Marks>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  picture: {
    position: 'absolute',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: ON_BLACK.control,
  },
});
