import { PLAN_IDS } from '#invoicing/plans.js';
import { Button, Card, Icon, Meter, Pill, Screen, Section, Stack, Text } from '../../components/ui';
import { Refusal } from '../../lib/errors';
import { billingFor } from '../../src/features/plans/billing';
import { usePlanUsage } from '../../src/features/plans/queries';
import { t } from '../../src/i18n';
import { ask, toast } from '../../src/shared/feedback/feedback';
import { useAccess, useStore } from '../../src/shared/query/storeContext';
import { withDeadline } from '../../src/shared/server/withDeadline';
import { themed, useWide } from '../../theme';

// Long enough to confirm a purchase in the store's own sheet. A later answer still takes effect.
const STORE_TIMEOUT_MS = 60_000;

const nameOf = (plan) => t(`plans.name.${plan}`);
const fromStore = (call) => withDeadline(call, STORE_TIMEOUT_MS, new Refusal(t('plans.noAnswer')));

function Usage() {
  const { limits, plan } = useAccess();
  const { data: usage = {} } = usePlanUsage();
  const limited = Object.entries(usage).filter(([limit]) => limits[limit] !== Infinity);
  const isOverLimit = limited.some(([limit, used]) => used > limits[limit]);
  return (
    <Section
      padded
      title={t('plans.usageTitle', { plan: nameOf(plan) })}
      footer={isOverLimit && t('plans.overLimit')}
    >
      <Stack>
        {limited.map(([limit, used]) => {
          const label = t(`plans.usage.${limit}`, { used, count: limits[limit] });
          return (
            <Stack key={limit} gap="xs">
              <Text weight="medium">{label}</Text>
              <Meter
                label={label}
                value={used}
                max={limits[limit]}
                color={used > limits[limit] ? 'warning' : 'primary'}
              />
            </Stack>
          );
        })}
      </Stack>
    </Section>
  );
}

function PlanCard({ plan, rank, onChoose }) {
  const styles = useStyles();
  const wide = useWide();
  return (
    <Card padded style={[styles.card, wide && styles.grow, rank === 0 && styles.current]}>
      <Stack row wrap justify="space-between">
        <Text role="heading" aria-level={2} variant="title">
          {nameOf(plan)}
        </Text>
        {rank === 0 && <Pill tone="info" label={t('plans.current')} />}
      </Stack>
      <Text color="secondary">{t(`plans.pitch.${plan}`)}</Text>
      <Stack gap="sm" grow={wide}>
        {t(`plans.includes.${plan}`).map((line) => (
          <Stack key={line} row gap="sm" align="flex-start">
            <Icon name="check" size={18} color="success" />
            <Text variant="small" style={styles.grow}>
              {line}
            </Text>
          </Stack>
        ))}
      </Stack>
      {rank !== 0 && (
        <Button
          variant={rank > 0 ? 'primary' : 'secondary'}
          title={t('plans.choose', { plan: nameOf(plan) })}
          onPress={onChoose}
        />
      )}
    </Card>
  );
}

export default function PlanScreen() {
  const billing = billingFor(useStore());
  const access = useAccess();
  const wide = useWide();
  const rankOf = (plan) => PLAN_IDS.indexOf(plan) - PLAN_IDS.indexOf(access.plan);
  const report = (plan) =>
    toast(t(plan === access.plan ? 'plans.unchanged' : 'plans.changed', { plan: nameOf(plan) }));

  async function choose(plan) {
    const warning = {
      title: t('plans.downgrade.title', { plan: nameOf(plan) }),
      message: t(`plans.downgrade.${plan === 'free' ? 'toFree' : 'toPaid'}`),
      action: t('plans.downgrade.action'),
    };
    if (rankOf(plan) < 0 && !(await ask(warning))) return;
    report(await fromStore(billing.purchase(plan)));
  }

  return (
    <Screen width="wide" title={t('plans.title')}>
      <Usage />
      <Stack row={wide} align="stretch">
        {PLAN_IDS.map((plan) => (
          <PlanCard key={plan} plan={plan} rank={rankOf(plan)} onChoose={() => choose(plan)} />
        ))}
      </Stack>
      <Button
        variant="link"
        title={t('plans.restore')}
        onPress={() => fromStore(billing.restore()).then(report)}
      />
    </Screen>
  );
}

const useStyles = themed(({ colors, space }) => ({
  card: { paddingVertical: space.lg, gap: space.md },
  current: { borderColor: colors.link },
  grow: { flex: 1 },
}));
