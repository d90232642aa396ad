import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, Rect } from 'react-native-svg';
import { pointsIn } from '#invoicing/annotations.js';
import { shownMarks } from '../../../src/features/evidence/markEditor';
import { boundsOf } from '../../../src/features/evidence/markGeometry';
import { t } from '../../../src/i18n';
import { useTheme } from '../../../theme';
import Marks from '../Marks';
import { ON_BLACK } from '../onBlack';

function Selection({ mark, size }) {
  const { primary } = useTheme().colors;
  if (mark.kind !== 'text') {
    return pointsIn(mark, size.width, size.height).map(([cx, cy], end) => (
      <Circle
        key={end}
        {...{ cx, cy }}
        r={9}
        fill={primary}
        stroke={ON_BLACK.text}
        strokeWidth={3}
      />
    ));
  }
  const { x, y, width, height } = boundsOf(mark, size);
  const ring = { x: x - 5, y: y - 5, width: width + 10, height: height + 10, rx: 6, fill: 'none' };
  return (
    <>
      <Rect {...ring} stroke={ON_BLACK.text} strokeWidth={5} />
      <Rect {...ring} stroke={primary} strokeWidth={3} />
    </>
  );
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
      .onFinalize(() => dispatch({ type: 'up' }));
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

const styles = StyleSheet.create({ picture: { position: 'absolute', pointerEvents: 'none' } });
