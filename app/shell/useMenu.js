import { navigationRef, openTab } from '../../components/navigation/navigationRef';
import { useHasExpenses } from '../../src/features/expenses/queries';
import { t } from '../../src/i18n';
import { offerUpgrade } from '../../src/shared/feedback/feedback';
import { useAccess } from '../../src/shared/query/storeContext';
import { openTo, screens, tabs } from './routes';

const GROUPS = ['work', 'company', 'you'];

function openAboveTabs(name) {
  const state = navigationRef.getRootState();
  navigationRef.reset({ index: 1, routes: [state.routes[0], { name }] });
}

/** The tabs and menu groups that this member sees, for More and the side rail. */
export function useMenu() {
  const access = useAccess();
  // Records saved before a downgrade stay readable, so their locked screen still opens.
  const hasRecordsByFeature = { expenses: useHasExpenses().data };

  const entryOf = ({ name, icon, feature }) => {
    const locked = Boolean(feature) && !access.has(feature);
    const canOpen = !locked || hasRecordsByFeature[feature];
    const onPress = () => (canOpen ? openAboveTabs(name) : offerUpgrade(feature));
    return { name, icon, locked, onPress, title: t(`common.menu.${name}`) };
  };

  return {
    tabs: openTo(access, tabs).map(({ name, icon }) => ({
      name,
      icon,
      title: t(`common.tabs.${name}`),
      onPress: () => openTab(name),
    })),
    groups: GROUPS.map((group) => ({
      title: t(`common.menu.${group}`),
      items: openTo(access, screens)
        .filter(({ menu }) => menu === group)
        .map(entryOf),
    })).filter(({ items }) => items.length),
  };
}
