import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '../../src/shared/feedback/feedback';
import { dataUriOf } from '../../src/shared/media/openFile';
import { useLocalQuery } from '../../src/shared/query/hooks';
import { light } from '../../theme/tokens';
import Text from './Text';

/** A signature's file, saved or not, on white so that its ink shows in both themes. */
export default function SignatureImage({ file, label }) {
  const { data: uri, error } = useLocalQuery('signatureImage', file, dataUriOf);
  return (
    <View style={styles.paper}>
      {error ? (
        <Text variant="caption" color={light.colors.secondary}>
          {messageOf(error)}
        </Text>
      ) : (
        <Image source={uri} accessibilityLabel={label} contentFit="contain" style={styles.ink} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: 168,
    padding: light.space.sm,
    borderWidth: 1,
    borderRadius: light.radius.small,
    borderColor: light.colors.border,
    backgroundColor: light.colors.surface,
  },
  ink: { height: 52 },
});
