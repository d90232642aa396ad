import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  getFocusedRouteNameFromRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { navigationRef } from '../../components/navigation/navigationRef';
import TabBar from '../../components/navigation/TabBar';
import { clearAddress, readAddress } from '../../lib/address';
import { t } from '../../src/i18n';
import { useAccess } from '../../src/shared/query/storeContext';
import { useTheme, useWide } from '../../theme';
import { openTo, screens, tabs } from './routes';

const Root = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const pathsOf = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

const linking = {
  prefixes: ['ridgebook://'],
  getInitialURL: readAddress,
  config: {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) },
  },
};

function Tabs() {
  const access = useAccess();
  const wide = useWide();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (wide ? null : <TabBar {...props} />)}
    >
      {openTo(access, tabs).map(({ name, component, icon, black }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ icon, black }} />
      ))}
    </Tab.Navigator>
  );
}

function getRailEntry(route) {
  const screen = screens.find(({ name }) => name === route.name);
  return screen?.menu ? screen.name : screen?.parent;
}

/** The side rail entry of the topmost route that has one, or else the name of the focused tab. */
function getActiveRailEntry({ routes }) {
  const [tabsRoute] = routes;
  const focusedTabName = getFocusedRouteNameFromRoute(tabsRoute) ?? tabs[0].name;
  return routes.map(getRailEntry).findLast(Boolean) ?? focusedTabName;
}

const isBlack = (route) =>
  [...tabs, ...screens].some(({ name, black }) => black && name === route.name);

/** Only the screens that the role may open exist, so no link or address reaches the others. */
export default function Navigator({ onPlaceChange, onBlackChange }) {
  const access = useAccess();
  const { dark, colors } = useTheme();
  const base = dark ? DarkTheme : DefaultTheme;
  useEffect(() => clearAddress, []);
  const report = () => {
    onPlaceChange(getActiveRailEntry(navigationRef.getRootState()));
    onBlackChange(isBlack(navigationRef.getCurrentRoute()));
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
      documentTitle={{ formatter: () => `${access.workspaceName} · ${t('common.appName')}` }}
      onReady={report}
      onStateChange={report}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>
        <Root.Screen name="Tabs" component={Tabs} />
        {openTo(access, screens).map(({ name, component, options }) => (
          <Root.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Root.Navigator>
    </NavigationContainer>
  );
}
