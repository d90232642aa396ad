import { useState } from 'react';
import {
  Button,
  Card,
  ListCard,
  LoadedScreen,
  Notice,
  PagedList,
  Screen,
  Section,
  Stack,
  ValueRow,
} from '../../components/ui';
import { useItem, useMovePages } from '../../src/features/inventory/queries';
import { t } from '../../src/i18n';
import { useFormat } from '../../src/shared/format/useFormat';
import MoveSheet from './MoveSheet';

const MOVE_ICONS = { receive: 'download', transfer: 'truck', use: 'tool', adjust: 'sliders' };
const quarter = { flexGrow: 1, flexBasis: 130 };

const placeName = (id, name) =>
  id ? (name ?? t('inventory.otherSite')) : t('inventory.warehouse');

function ItemSummary({ item, hasHistory, onMove }) {
  const format = useFormat();
  const measured = (quantity) => quantity && format.quantity(quantity, item.unit);
  return (
    <Stack gap="xl">
      {item.low && <Notice tone="warning" message={t('inventory.low')} />}
      <Section title={t('inventory.onHand')}>
        {item.places.map(({ projectId, name, onHand }) => (
          <ValueRow key={projectId} label={placeName(projectId, name)} value={measured(onHand)} />
        ))}
        <ValueRow strong label={t('inventory.inAll')} value={measured(item.onHand)} />
      </Section>
      <Stack row wrap gap="sm">
        {Object.entries(MOVE_ICONS).map(([reason, icon]) => (
          <Button
            key={reason}
            variant="secondary"
            icon={icon}
            title={t(`inventory.move.${reason}`)}
            onPress={() => onMove(reason)}
            style={quarter}
          />
        ))}
      </Stack>
      <Card>
        <ValueRow label={t('inventory.sku')} value={item.sku} />
        <ValueRow
          label={t('inventory.unitPrice')}
          value={item.unitPrice && format.price(item.unitPrice)}
        />
        <ValueRow label={t('inventory.reorderLevel')} value={measured(item.reorderLevel)} />
      </Card>
      {hasHistory && <Section bare title={t('inventory.history')} />}
    </Stack>
  );
}

export default function ItemScreen({
  navigation,
  route: {
    params: { id },
  },
}) {
  const format = useFormat();
  const moves = useMovePages(id);
  const [reason, setReason] = useState(null);
  return (
    <LoadedScreen title={t('inventory.item')} query={useItem(id)}>
      {(item) => (
        <Screen
          scroll={false}
          title={item.name}
          action={{
            title: t('common.edit'),
            onPress: () => navigation.navigate('EditItem', { id }),
          }}
        >
          <PagedList
            query={moves}
            header={
              <ItemSummary item={item} hasHistory={moves.data?.length > 0} onMove={setReason} />
            }
            ListEmptyComponent={null}
            renderRow={(move) => (
              <ListCard
                title={t(`inventory.moved.${move.reason}`, {
                  from: placeName(move.fromProjectId, move.fromName),
                  to: placeName(move.toProjectId, move.toName),
                })}
                details={[format.moment(move.createdAt)]}
                note={[move.author, move.note].filter(Boolean).join(' · ')}
                amount={format.quantity(move.quantity, item.unit)}
              />
            )}
          />
          {reason && <MoveSheet item={item} reasons={[reason]} onClose={() => setReason(null)} />}
        </Screen>
      )}
    </LoadedScreen>
  );
}
