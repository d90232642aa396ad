import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';
import { drawableMarks, shapesOf } from '#invoicing/annotations.js';
import { useTheme } from '../../theme';

const Mark = memo(function Mark({ mark, width, height }) {
  const { font } = useTheme();
  const { paths, texts } = shapesOf(mark, width, height);
  return (
    <>
      {paths.map((path, index) => (
        <Path key={index} strokeLinejoin="round" {...path} />
      ))}
      {texts.map(({ text, ...place }, index) => (
        <Text key={index} textAnchor="middle" fontFamily={font.bold} {...place}>
          {text}
        </Text>
      ))}
    </>
  );
});

/** Marks over a picture of this shape that covers the parent. `children` are drawn above them. */
export default function Marks({ marks, width, height, children }) {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="xMidYMid slice"
      >
        {drawableMarks(marks).map((mark, index) => (
          <Mark key={index} mark={mark} width={width} height={height} />
        ))}
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'none', userSelect: 'none' },
});
