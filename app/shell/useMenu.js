import { navigationRef, openTab } from '../../components/navigation/navigationRef';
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

  const entryOf = ({ name, icon, feature }) => {
    const locked = Boolean(feature) && !access.has(feature);
    const onPress = () => (locked ? offerUpgrade(feature) : openAboveTabs(name));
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
