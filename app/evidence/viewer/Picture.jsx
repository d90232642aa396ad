import { View } from 'react-native';
import { stampLines } from '#invoicing/stamp.js';
import { Notice, Spinner, Text } from '../../../components/ui';
import { messageOf } from '../../../src/shared/feedback/feedback';
import { useFormat } from '../../../src/shared/format/useFormat';
import { themed } from '../../../theme';
import Fitted from '../Fitted';
import { spokenName } from '../labels';
import Marks from '../Marks';
import { ON_BLACK } from '../onBlack';

const MAX_STAMP_FONT_SIZE = 14;
// The frame width, in multiples of the font size, that fits the stamp's time on one line.
const STAMP_WIDTH_EM = 23;

function getStampTextStyle(frameWidth) {
  const fontSize = Math.min(MAX_STAMP_FONT_SIZE, frameWidth / STAMP_WIDTH_EM);
  return { fontSize, lineHeight: fontSize * 1.35 };
}

/** `children` at the picture's shape under its marks. `drawStamp` is for one with none burned in. */
export default function Picture({ evidence, marks, drawStamp, loading, children }) {
  const styles = useStyles();
  const label = spokenName(evidence, useFormat());
  return (
    <Fitted evidence={evidence}>
      {(frame) => (
        <View style={[styles.frame, frame]}>
          <View accessible role="img" aria-label={label} style={styles.fill}>
            {children}
            {marks.length > 0 && <Marks marks={marks} width={frame.width} height={frame.height} />}
          </View>
          {loading && <Spinner />}
          {drawStamp && (
            <View style={styles.stamp}>
              {stampLines(evidence).map((line) => (
                <Text
                  key={line}
                  variant="caption"
                  weight="semibold"
                  color={ON_BLACK.text}
                  allowFontScaling={false}
                  style={getStampTextStyle(frame.width)}
                >
                  {line}
                </Text>
              ))}
            </View>
          )}
        </View>
      )}
    </Fitted>
  );
}

/** Says over the page why its file cannot be shown, if it cannot. */
export function PageProblem({ error }) {
  const styles = useStyles();
  return error ? <Notice tone="warning" message={messageOf(error)} style={styles.problem} /> : null;
}

const useStyles = themed(({ radius, space }) => ({
  frame: {
    position: 'absolute',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: ON_BLACK.control,
  },
  fill: { position: 'absolute', inset: 0 },
  stamp: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    maxWidth: '94%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.small,
    backgroundColor: ON_BLACK.plate,
  },
  problem: { position: 'absolute', top: 0, left: space.sm, right: space.sm },
}));
