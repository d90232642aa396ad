import { Card, Meter, Notice, Pill, Stack, Text } from '../../components/ui';
import { useSeats } from '../../src/features/team/queries';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useAccess } from '../../src/shared/query/storeContext';

export default function SeatMeter() {
  const { plan } = useAccess();
  const { data: seats } = useSeats();
  if (!seats) return null;

  const { members, invitations, used, total } = seats;
  const title = t('team.seats.used', { used, count: total });
  const details = [
    t('team.seats.members', { count: members }),
    invitations > 0 && t('team.seats.invitations', { count: invitations }),
    t('team.seats.free', { count: Math.max(total - used, 0) }),
  ];
  const over = members > total && t('team.seats.over', { count: members - total });
  return (
    <Stack>
      <Card padded>
        <Stack gap="sm">
          <Stack row wrap justify="space-between">
            <Text variant="title">{title}</Text>
            <Pill tone="info" label={t(`plans.name.${plan}`)} />
          </Stack>
          <Meter label={title} value={used} max={total} color={over ? 'warning' : 'primary'} />
          <Text variant="small" color="secondary">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Stack>
      </Card>
      {over && (
        <Notice
          tone="warning"
          icon="lock"
          message={over}
          onPress={() => offerUpgrade('seats', over)}
        />
      )}
    </Stack>
  );
}
