import { useFormContext, useWatch } from 'react-hook-form';
import { ActivityIndicator } from 'react-native';
import { PLAIN_COLORS, readColor } from '#invoicing/paper/colors.js';
import { Icon, IconButton, Section, Segments, Stack, Tap, Text } from '../../components/ui';
import { pickImages } from '../../lib/picker';
import { renderImage } from '../../lib/skia';
import { isTiny, prepareLogo } from '../../src/features/branding/logo';
import { pairFrom } from '../../src/features/branding/logoPixels';
import { useInlined } from '../../src/features/paper/queries';
import { t } from '../../src/i18n';
import { useStore } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import LogoPlate from './LogoPlate';

const SOURCES = { library: 'image', camera: 'camera', file: 'folder' };
const SIZES = ['small', 'medium', 'large'].map((value) => ({
  value,
  label: t(`branding.logo.${value}`),
}));

function hintFor({ logo, logoTone }, uri) {
  if (!logo) return t('branding.logo.hint');
  if (uri === null) return t('branding.logo.notArrived');
  if (isTiny(logo)) return t('branding.logo.tiny');
  return logoTone === 'light' && t('branding.logo.light');
}

export default function LogoSection() {
  const styles = useStyles();
  const store = useStore();
  const { getValues, setValue } = useFormContext();
  const [logo, logoTone, logoSize, primaryColor] = useWatch({
    name: ['logo', 'logoTone', 'logoSize', 'primaryColor'],
  });
  const { data: uri } = useInlined(logo);

  function change(values) {
    for (const [name, value] of Object.entries(values))
      setValue(name, value, { shouldDirty: true });
  }

  async function pick(source) {
    const [picked] = await pickImages({ source });
    if (!picked) return;
    const { colors, ...prepared } = await prepareLogo(store, renderImage, picked);
    const stillPlain = Object.entries(PLAIN_COLORS).every(
      ([name, plain]) => readColor(getValues(name)) === plain,
    );
    change({ ...prepared, ...(stillPlain && pairFrom(colors)) });
  }

  return (
    <Section padded title={t('branding.logo.title')} footer={hintFor({ logo, logoTone }, uri)}>
      <Stack style={styles.body}>
        {logo && (
          <>
            <Stack row gap="sm">
              <LogoPlate uri={uri} look={{ logoTone, primaryColor }} style={styles.plate} />
              <IconButton
                icon="trash-2"
                size={20}
                color="secondary"
                label={t('branding.logo.remove')}
                onPress={() => change({ logo: null, logoTone: 'dark' })}
              />
            </Stack>
            <Segments
              label={t('branding.logo.size')}
              options={SIZES}
              value={logoSize}
              onChange={(size) => change({ logoSize: size })}
            />
          </>
        )}
        <Text variant="small" weight="medium" color="secondary">
          {t(logo ? 'branding.logo.replace' : 'branding.logo.add')}
        </Text>
        <Stack row gap="sm" align="stretch">
          {Object.entries(SOURCES).map(([source, icon]) => (
            <Tap key={source} onPress={() => pick(source)} style={styles.source}>
              {(busy) => (
                <>
                  {busy ? <ActivityIndicator aria-hidden /> : <Icon name={icon} color="link" />}
                  <Text variant="small" weight="semibold" align="center">
                    {t(`branding.logo.${source}`)}
                  </Text>
                </>
              )}
            </Tap>
          ))}
        </Stack>
      </Stack>
    </Section>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  body: { paddingVertical: space.xs },
  plate: {
    flex: 1,
    height: 88,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  source: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
}));
