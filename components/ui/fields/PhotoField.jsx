import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { pickImages } from '../../../lib/picker';
import { renderImage } from '../../../lib/skia';
import { storeReducedImage } from '../../../src/features/capture/images';
import { t } from '../../../src/i18n';
import { messageOf } from '../../../src/shared/feedback/feedback';
import { localPathOf } from '../../../src/shared/media/openFile';
import { useStore } from '../../../src/shared/query/storeContext';
import { themed } from '../../../theme';
import Button from '../Button';
import Sheet from '../sheets/Sheet';
import Stack from '../Stack';
import Tap from '../Tap';
import FieldFrame from './FieldFrame';

// Enough to read the small print of a receipt.
const MAX_SIDE = 2000;
const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'library', icon: 'image' },
];

/** Like `useFileUri`, for a file whose row may not be written yet. */
function usePreview(file) {
  const store = useStore();
  const [preview, setPreview] = useState({});
  useEffect(() => {
    if (!file) return undefined;
    const opening = localPathOf(store, file)
      .then(store.files.uri)
      .then(
        (uri) => ({ id: file.id, uri }),
        (error) => ({ id: file.id, error }),
      );
    opening.then(setPreview);
    return () => void opening.then(({ uri }) => uri && store.files.release(uri));
  }, [store, file]);
  return preview.id === file?.id ? preview : {};
}

/**
 * The form's field `name`, a photo of a check or a receipt. Its value is null, an existing `files`
 * row, or the values of a new one from `storeBytes`, which the form's save inserts.
 */
export default function PhotoField({ name, label, variant }) {
  const styles = useStyles();
  const store = useStore();
  const { field, fieldState } = useController({ name });
  const { uri, error } = usePreview(field.value);
  const [enlarged, setEnlarged] = useState(false);

  async function pick(source) {
    const [picked] = await pickImages({ source });
    if (!picked) return;
    const options = { variant, maxSide: MAX_SIDE };
    field.onChange(await storeReducedImage(store, renderImage, picked, options));
  }

  return (
    <FieldFrame label={label} hint={error && messageOf(error)} error={fieldState.error?.message}>
      {field.value ? (
        <Stack row justify="space-between" style={styles.controls}>
          <Tap label={t('capture.field.view', { label })} onPress={() => setEnlarged(true)}>
            <Image source={uri} accessibilityLabel={label} style={styles.thumbnail} />
          </Tap>
          <Button
            variant="dangerLink"
            title={t('capture.field.remove')}
            onPress={() => field.onChange(null)}
          />
        </Stack>
      ) : (
        <Stack row wrap gap="sm" style={styles.controls}>
          {SOURCES.map(({ source, icon }) => (
            <Button
              key={source}
              variant="secondary"
              icon={icon}
              title={t(`capture.field.${source}`)}
              onPress={() => pick(source)}
              style={styles.source}
            />
          ))}
        </Stack>
      )}
      {enlarged && (
        <Sheet title={label} onClose={() => setEnlarged(false)}>
          <Image
            source={uri}
            accessibilityLabel={label}
            contentFit="contain"
            style={{ width: '100%', aspectRatio: field.value.width / field.value.height }}
          />
        </Sheet>
      )}
    </FieldFrame>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  controls: { paddingTop: space.lg, paddingBottom: space.md },
  source: { flexGrow: 1, paddingHorizontal: space.sm },
  thumbnail: { width: 96, height: 72, borderRadius: radius.small, backgroundColor: colors.sunken },
}));
