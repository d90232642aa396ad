import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { WHITE, paletteOf } from '#invoicing/paper/colors.js';
import { t } from '../../src/i18n';

/** A logo on the ground that it prints on, so that it shows in dark mode too. `style` sizes it. */
export default function LogoPlate({ uri, look, style }) {
  const backgroundColor = look.logoTone === 'light' ? paletteOf(look).primary.plate : WHITE;
  return (
    <View style={[{ backgroundColor }, style]}>
      <Image
        source={uri}
        accessibilityLabel={t('branding.logo.title')}
        contentFit="contain"
        style={styles.image}
      />
    </View>
  );
}

const styles = StyleSheet.create({ image: { flex: 1 } });
