import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { readColor, textOn } from '#invoicing/paper/colors.js';
import { Icon, Section, Stack, Tap, Text, TextField } from '../../components/ui';
import { renderImage } from '../../lib/skia';
import { logoColors } from '../../src/features/branding/logo';
import { t } from '../../src/i18n';
import { useLocalQuery } from '../../src/shared/query/hooks';
import { themed } from '../../theme';

const SWATCHES = Object.entries({
  charcoal: '#1F2937',
  slate: '#52657A',
  navy: '#14335F',
  blue: '#1A73E8',
  teal: '#0B7F86',
  forest: '#1D5137',
  green: '#3C9A3F',
  gold: '#F2B705',
  orange: '#EE6C1E',
  red: '#D0281F',
  brick: '#8A3324',
  purple: '#5F3B9C',
}).map(([name, color]) => ({ color, label: t(`branding.color.names.${name}`) }));

const readLogoColors = (store, logo) => (logo ? logoColors(store, renderImage, logo) : []);

function Swatch({ color, label, chosen, onPick }) {
  const styles = useStyles();
  return (
    <Tap
      role="radio"
      label={label}
      aria-checked={color === chosen}
      onPress={() => onPick(color)}
      style={styles.target}
    >
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {color === chosen && <Icon name="check" color={textOn(color)} />}
      </View>
    </Tap>
  );
}

function ColorField({ name, suggestions }) {
  const styles = useStyles();
  const { setValue } = useFormContext();
  const chosen = readColor(useWatch({ name }));
  const label = t(`branding.color.${name}`);
  const onPick = (color) => setValue(name, color, { shouldDirty: true, shouldValidate: true });
  return (
    <View>
      <Stack row gap="none" align="flex-start">
        <TextField kind="exact" selectTextOnFocus {...{ name, label }} style={styles.fill} />
        <View style={[styles.current, { backgroundColor: chosen ?? undefined }]} />
      </Stack>
      <View
        role="radiogroup"
        aria-label={t('branding.color.swatches', { label })}
        style={styles.swatches}
      >
        {suggestions.length > 0 && (
          <Stack row gap="none">
            <Text variant="small" color="secondary" style={styles.fromLogo}>
              {t('branding.color.fromLogo')}
            </Text>
            {suggestions.map((color) => (
              <Swatch
                key={color}
                label={t('branding.color.suggestion', { color })}
                {...{ color, chosen, onPick }}
              />
            ))}
          </Stack>
        )}
        <Stack row wrap gap="none">
          {SWATCHES.map((swatch) => (
            <Swatch key={swatch.color} {...swatch} {...{ chosen, onPick }} />
          ))}
        </Stack>
      </View>
    </View>
  );
}

export default function ColorSection() {
  const logo = useWatch({ name: 'logo' });
  const { data: suggestions = [] } = useLocalQuery('logoColors', logo, readLogoColors);
  return (
    <Section title={t('branding.color.title')} footer={t('branding.color.hint')}>
      <ColorField name="primaryColor" suggestions={suggestions} />
      <ColorField name="accentColor" suggestions={suggestions} />
    </Section>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => {
  const edge = { borderWidth: 1, borderColor: `${colors.outline}88` };
  return {
    fill: { flex: 1 },
    current: {
      ...edge,
      width: 64,
      height: 40,
      margin: space.lg,
      marginBottom: 0,
      borderRadius: radius.small,
    },
    swatches: { paddingHorizontal: space.sm, paddingBottom: space.md },
    fromLogo: { width: '33.2%', paddingLeft: space.sm },
    target: { width: '16.6%', height: size.row, alignItems: 'center', justifyContent: 'center' },
    swatch: {
      ...edge,
      width: 38,
      height: 38,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
    },
  };
});
