import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { paletteOf } from '#invoicing/paper/colors.js';
import { PHOTOS_PER_ROW, TEMPLATES } from '#invoicing/paper/templates.js';
import { Section, Segments, Stack, Tap, Text } from '../../components/ui';
import { t } from '../../src/i18n';
import { themed } from '../../theme';
import TemplateSketch from './TemplateSketch';

const PHOTO_CHOICES = [
  { value: null, label: t('branding.template.auto') },
  ...PHOTOS_PER_ROW.map((value) => ({ value, label: String(value) })),
];

export default function TemplateSection() {
  const styles = useStyles();
  const { field: template } = useController({ name: 'templateId' });
  const { field: photos } = useController({ name: 'photosPerRow' });
  const [primaryColor, accentColor] = useWatch({ name: ['primaryColor', 'accentColor'] });
  const palette = paletteOf({ primaryColor, accentColor });
  return (
    <>
      <Section
        bare
        title={t('branding.template.title')}
        footer={t(`branding.template.about.${template.value}`)}
      >
        <Stack
          row
          gap="sm"
          align="stretch"
          role="radiogroup"
          aria-label={t('branding.template.title')}
        >
          {TEMPLATES.map(({ id }) => {
            const chosen = id === template.value;
            return (
              <Tap
                key={id}
                role="radio"
                aria-checked={chosen}
                onPress={() => template.onChange(id)}
                style={[styles.choice, chosen && styles.chosen]}
              >
                <View style={styles.sketch}>
                  <TemplateSketch templateId={id} palette={palette} />
                </View>
                <Text
                  variant="small"
                  weight="semibold"
                  align="center"
                  color={chosen ? 'onFill' : 'text'}
                >
                  {t(`branding.template.${id}`)}
                </Text>
              </Tap>
            );
          })}
        </Stack>
      </Section>
      <Section bare title={t('branding.template.photosPerRow')}>
        <Segments
          label={t('branding.template.photosPerRow')}
          options={PHOTO_CHOICES}
          value={photos.value}
          onChange={photos.onChange}
        />
      </Section>
    </>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  choice: {
    flex: 1,
    padding: space.xs,
    paddingBottom: space.sm,
    gap: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.primary },
  sketch: { aspectRatio: 60 / 72, overflow: 'hidden', borderRadius: radius.small },
}));
