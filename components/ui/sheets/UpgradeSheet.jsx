import { planThatOffers } from '#invoicing/plans.js';
import { t } from '../../../src/i18n';
import { useOverlays } from '../../../src/shared/feedback/feedback';
import { useAccess } from '../../../src/shared/query/storeContext';
import { navigationRef } from '../../navigation/navigationRef';
import Icon from '../Icon';
import Text from '../Text';
import ButtonPair from './ButtonPair';
import SheetFrame from './SheetFrame';

const close = () => useOverlays.setState({ upgrade: null });

export default function UpgradeSheet({ need, message, onLeave }) {
  const { plan, isAdmin } = useAccess();
  const offer = planThatOffers(need, plan);
  const canUpgrade = Boolean(isAdmin && offer);
  const seePlans = () => {
    close();
    onLeave?.();
    navigationRef.navigate('Plan');
  };
  return (
    <SheetFrame
      title={
        offer
          ? t('plans.upgrade.title', { plan: t(`plans.name.${offer}`) })
          : t('plans.upgrade.atTop')
      }
      onClose={close}
      footer={
        <ButtonPair
          cancel={{ title: t(canUpgrade ? 'plans.upgrade.later' : 'common.ok'), onPress: close }}
          action={canUpgrade && { title: t('plans.upgrade.action'), onPress: seePlans }}
        />
      }
    >
      <Icon name="lock" size={32} color="link" style={{ alignSelf: 'center' }} />
      <Text align="center">{message}</Text>
      <Text variant="small" color="secondary" align="center">
        {t(isAdmin ? 'plans.upgrade.kept' : 'plans.upgrade.askAdmin')}
      </Text>
    </SheetFrame>
  );
}
