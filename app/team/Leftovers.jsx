import { format as formatDate } from 'date-fns/format';
import { Image } from 'expo-image';
import { Button, Row, Section, Stack, Text } from '../../components/ui';
import { shareFile } from '../../lib/share';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { extensionOf } from '../../src/shared/media/localFiles';
import { useFileUri } from '../../src/shared/media/useFileUri';
import { themed } from '../../theme';
import { recordTitle } from '../sync/labels';
import { passOn } from './passOn';

function Capture({ capture }) {
  const styles = useStyles();
  const { type, capturedAt, previewFileId } = capture;
  const when = useFormat().moment(capturedAt);
  const { uri } = useFileUri(previewFileId);

  async function share(variant) {
    const { path, mime } = capture[variant];
    const name = `${formatDate(capturedAt, 'yyyy-MM-dd HH.mm.ss')} ${variant}.${extensionOf(mime)}`;
    await shareFile({ path, mime, name });
  }

  return (
    <Stack style={styles.capture}>
      <Stack row>
        <Image accessibilityLabel="" source={uri} style={styles.thumb} />
        <Stack grow gap="none">
          <Text weight="medium">{t(`team.ended.${type}`)}</Text>
          <Text variant="small" color="secondary">
            {when}
          </Text>
        </Stack>
      </Stack>
      <Stack row>
        {['stamped', 'original']
          .filter((variant) => capture[variant])
          .map((variant) => (
            <Button
              key={variant}
              variant="secondary"
              icon="share"
              title={t(`team.ended.${variant}.title`)}
              label={t(`team.ended.${variant}.label`, { when })}
              onPress={() => share(variant)}
              style={styles.share}
            />
          ))}
      </Stack>
    </Stack>
  );
}

function Payments({ payments }) {
  const format = useFormat();
  const lineOf = (row) =>
    `${format.day(row.paidOn)} · ${recordTitle({ entity: 'payments', row, name: row.paidFor }, format)}`;
  const lines = payments.map(lineOf).join('\n');
  return (
    <Row
      icon="share"
      color="link"
      title={t('team.ended.payments', { count: payments.length })}
      detail={lines}
      onPress={() => passOn(lines)}
    />
  );
}

/** A former member's work that never uploaded, each with a way into the share sheet. */
export default function Leftovers({ captures, payments }) {
  return (
    <Section title={t('team.ended.notSent')}>
      {payments.length > 0 && <Payments payments={payments} />}
      {captures.map((capture) => (
        <Capture key={capture.id} capture={capture} />
      ))}
    </Section>
  );
}

const useStyles = themed(({ colors, radius, space }) => ({
  capture: { paddingHorizontal: space.lg, paddingVertical: space.md },
  thumb: { width: 56, height: 56, borderRadius: radius.small, backgroundColor: colors.sunken },
  share: { flex: 1, paddingHorizontal: space.sm },
}));
