import { View } from 'react-native';
import { Button, Icon, Stack, Tap, Text } from '../../components/ui';
import { listEvidenceIds } from '../../src/features/evidence/api';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import { useStore } from '../../src/shared/query/storeContext';
import { themed } from '../../theme';
import SyncBadge from '../uploads/SyncBadge';
import { spokenName } from './labels';
import { ON_BLACK } from './onBlack';
import Thumbnail from './Thumbnail';

function Heading({ evidence, chosen, filter, onToggle, withProject }) {
  const store = useStore();
  const styles = useStyles();
  const format = useFormat();
  const [{ day, projectId, projectName }] = evidence;
  const date = day === store.today() ? t('evidence.today') : format.day(day);
  const title = withProject ? `${date} · ${projectName}` : date;
  const ids = evidence.map(({ id }) => id);
  const action = t(ids.every((id) => chosen?.includes(id)) ? 'common.clear' : 'evidence.selectAll');
  return (
    <Stack row style={styles.heading}>
      <Text role="heading" aria-level={3} variant="small" weight="bold" style={styles.cell}>
        {title}
      </Text>
      {chosen && (
        <Button
          variant="link"
          title={action}
          label={`${action}: ${title}`}
          // The day may go on past the pages that are loaded.
          onPress={async () => onToggle(await listEvidenceIds(store, { projectId, filter, day }))}
          style={styles.flush}
        />
      )}
    </Stack>
  );
}

function Tile({ evidence, chosen, onOpen, onToggle }) {
  const styles = useStyles();
  const checked = chosen?.includes(evidence.id);
  const toggle = () => onToggle([evidence.id]);
  return (
    <Tap
      role={chosen ? 'checkbox' : 'button'}
      aria-checked={checked}
      label={spokenName(evidence, useFormat())}
      onPress={chosen ? toggle : () => onOpen(evidence.id)}
      onLongPress={toggle}
    >
      <Thumbnail evidence={evidence}>
        <SyncBadge ownerId={evidence.id} style={styles.badge} />
        {checked && <View style={styles.ring} />}
        {chosen && (
          <View style={[styles.tick, checked && styles.ticked]}>
            {checked && <Icon name="check" size={16} color="onFill" />}
          </View>
        )}
      </Thumbnail>
    </Tap>
  );
}

/** One row from `gridRows`. With `chosen`, a list of ids, its tiles are checkboxes. */
export default function GridRow({ row, columns, ...props }) {
  const styles = useStyles();
  if (row.heading) return <Heading evidence={row.heading} {...props} />;
  return (
    <Stack row gap="xs" style={styles.tiles}>
      {Array.from({ length: columns }, (_, column) => (
        <View key={column} style={styles.cell}>
          {row.tiles[column] && <Tile evidence={row.tiles[column]} {...props} />}
        </View>
      ))}
    </Stack>
  );
}

const useStyles = themed(({ colors, radius, size, space }) => ({
  heading: { minHeight: size.row, paddingLeft: space.xs },
  flush: { paddingRight: space.xs },
  tiles: { paddingBottom: space.xs },
  cell: { flex: 1 },
  badge: { position: 'absolute', top: 6, right: 6 },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: radius.small,
  },
  tick: {
    position: 'absolute',
    top: 6,
    left: 6,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: ON_BLACK.text,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
  ticked: { backgroundColor: colors.primary },
}));
