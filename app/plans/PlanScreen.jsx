import { PLAN_IDS } from '#invoicing/plans.js';
import { Button, Screen, Section, Text } from '../../components/ui';
import { billingFor } from '../../src/features/plans/billing';
import { t } from '../../src/i18n';
import { toast } from '../../src/shared/feedback/feedback';
import { useAccess, useStore } from '../../src/shared/query/storeContext';

export default function PlanScreen() {
  const store = useStore();
  const access = useAccess();

  async function choose(plan) {
    const now = await billingFor(store).purchase(plan);
    if (now === plan) toast(t('plans.changed', { plan: t(`plans.name.${plan}`) }));
  }

  return (
    <Screen title={t('plans.title')}>
      {PLAN_IDS.map((plan) => (
        <Section key={plan} padded title={t(`plans.name.${plan}`)}>
          {plan === access.plan ? (
            <Text>{t('plans.current')}</Text>
          ) : (
            <Button
              title={t('plans.choose', { plan: t(`plans.name.${plan}`) })}
              onPress={() => choose(plan)}
            />
          )}
        </Section>
      ))}
    </Screen>
  );
}
