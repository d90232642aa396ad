import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { t } from '../../../src/i18n';
import { themed } from '../../../theme';
import { BarButton } from '../BlackScreen';
import { ON_BLACK } from '../onBlack';

const GAP = 16;
const SLIDE = { duration: 200 };
// A drag turns the page if, carried on for this long at its last speed, it would cross a third of it.
const CARRY_SECONDS = 0.2;

/** The current page between its neighbors. It turns by a swipe or, for gloves and mice, by buttons. */
export default function Pager({
  viewing: { evidence, previous, next, index },
  renderPage,
  onShow,
}) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const position = useSharedValue(index);
  const stride = width + GAP;

  useEffect(() => position.set(withTiming(index, SLIDE)), [position, index]);

  function release(pages) {
    const target = Math.abs(pages) > 1 / 3 && (pages < 0 ? next : previous);
    if (target) onShow(target);
    else position.set(withTiming(index, SLIDE));
  }

  const swipe = Gesture.Pan()
    .withTestId('pager')
    .maxPointers(1)
    .activeOffsetX([-24, 24])
    .onUpdate(({ translationX }) => position.set(index - translationX / stride))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      // A second pointer (the start of a pinch) cancels the pan, which must not change the page.
      const projectedOffset = isCompleted ? translationX + velocityX * CARRY_SECONDS : 0;
      scheduleOnRN(release, projectedOffset / stride);
    });
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: -position.get() * stride }],
  }));

  const step = (name, side, target) =>
    target && (
      <BarButton
        icon={`chevron-${side}`}
        size={26}
        label={t(`evidence.${name}`)}
        onPress={() => onShow(target)}
        style={[styles.step, { [side]: 4 }]}
      />
    );

  return (
    <View style={styles.pager} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <GestureDetector gesture={swipe}>
        <View collapsable={false} style={styles.fill}>
          {[previous, evidence, next].map(
            (each, place) =>
              each && (
                <Animated.View
                  key={each.id}
                  aria-hidden={each !== evidence}
                  style={[styles.page, { left: (index + place - 1) * stride, width }, sliding]}
                >
                  {renderPage(each)}
                </Animated.View>
              ),
          )}
        </View>
      </GestureDetector>
      {step('previous', 'left', previous)}
      {step('next', 'right', next)}
    </View>
  );
}

const useStyles = themed(() => ({
  pager: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  fill: { position: 'absolute', inset: 0 },
  page: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  step: { position: 'absolute', backgroundColor: ON_BLACK.plate },
}));
