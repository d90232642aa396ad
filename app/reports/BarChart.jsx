import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { Stack, Text } from '../../components/ui';
import { barChart } from '../../src/features/reports/barChart';
import { useFormat } from '../../src/shared/format/useFormat';
import { themed, useTheme } from '../../theme';

const spoken = ({ labels, series }, format) =>
  series
    .map(
      ({ name, values }) =>
        `${name}: ${labels.map((label, at) => `${label} ${format.money(values[at])}`).join(', ')}`,
    )
    .join('. ');

export default function BarChart({ chart }) {
  const styles = useStyles();
  const { colors, font } = useTheme();
  const [width, setWidth] = useState(0);
  const { height, rules, bars, texts } = barChart(chart, width);
  const fills = [colors.primary, colors.outline];
  return (
    <Stack gap="sm" style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={spoken(chart, useFormat())}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={{ height }}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {rules.map((rule, at) => (
              <Line key={at} stroke={colors.border} {...rule} />
            ))}
            {bars.map(({ series, ...bar }, at) => (
              <Rect key={at} rx={2} fill={fills[series]} {...bar} />
            ))}
            {texts.map(({ words, ...place }, at) => (
              <SvgText key={at} fill={colors.secondary} fontFamily={font.medium} {...place}>
                {words}
              </SvgText>
            ))}
          </Svg>
        )}
      </View>
      {chart.series.length > 1 && (
        <Stack row aria-hidden justify="center" gap="lg">
          {chart.series.map(({ name }, at) => (
            <Stack key={name} row gap="xs">
              <View style={[styles.swatch, { backgroundColor: fills[at] }]} />
              <Text variant="caption" color="secondary">
                {name}
              </Text>
            </Stack>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = themed(({ space }) => ({
  chart: { padding: space.lg, paddingLeft: space.sm, paddingBottom: space.md },
  swatch: { width: 10, height: 10, borderRadius: 2 },
}));
