import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { themed } from '../../theme';
import Tap from './Tap';

/** Rows with lines between them or, when `padded`, free content. With `onPress` it is one target. */
export default function Card({ padded, style, children, ...props }) {
  const styles = useStyles();
  const Frame = props.onPress ? Tap : View;
  return (
    <Frame style={[styles.card, padded && styles.padded, style]} {...props}>
      {padded
        ? children
        : Children.toArray(children)
            .filter(Boolean)
            .map((child, index) => (
              <Fragment key={child.key}>
                {index > 0 && <View style={styles.line} />}
                {child}
              </Fragment>
            ))}
    </Frame>
  );
}

const useStyles = themed(({ colors, radius, shadow, space }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadow,
    overflow: 'hidden',
  },
  padded: { paddingHorizontal: space.lg, paddingVertical: space.md, gap: space.xs },
  // Takes no height, so the lines around a row that hides itself fall on each other.
  line: { height: 1, marginBottom: -1, marginLeft: space.lg, backgroundColor: colors.border },
}));
