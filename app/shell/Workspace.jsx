import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { RailContext } from '../../components/navigation/railContext';
import SideRail from '../../components/navigation/SideRail';
import LayerHost from '../../components/ui/sheets/LayerHost';
import Overlays from '../../components/ui/sheets/Overlays';
import DarkroomProvider from '../../providers/DarkroomProvider';
import SyncProvider from '../../providers/SyncProvider';
import WorkspaceProvider from '../../providers/WorkspaceProvider';
import { useWide } from '../../theme';
import WorkspaceBadge from '../branding/WorkspaceBadge';
import { ON_BLACK } from '../evidence/onBlack';
import { MenuContext } from '../more/menuContext';
import SyncBanner from '../sync/SyncBanner';
import MembershipGate from '../team/MembershipGate';
import Navigator from './Navigator';
import { useMenu } from './useMenu';

function Frame() {
  const wide = useWide();
  const menu = useMenu();
  const [place, setPlace] = useState(null);
  const [blackScreen, setBlackScreen] = useState(false);
  const black = blackScreen && !wide;
  const groups = [menu.tabs, ...menu.groups.map(({ items }) => items)];
  const railRouteNames = wide ? groups.flat().map(({ name }) => name) : [];
  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={[{ flex: 1, flexDirection: 'row' }, black && { backgroundColor: ON_BLACK.page }]}
    >
      {black && <StatusBar style="light" />}
      {wide && <SideRail header={<WorkspaceBadge />} groups={groups} current={place} />}
      <View role="main" style={{ flex: 1 }}>
        {/* Toggling the banner would resize the canvas in the middle of a gesture. */}
        {!blackScreen && <SyncBanner />}
        <MenuContext value={menu.groups}>
          <RailContext value={railRouteNames}>
            <Navigator onPlaceChange={setPlace} onBlackChange={setBlackScreen} />
          </RailContext>
        </MenuContext>
        <Overlays />
      </View>
    </SafeAreaView>
  );
}

/** Everything inside an open workspace. */
export default function Workspace() {
  return (
    <WorkspaceProvider>
      <MembershipGate>
        <SyncProvider>
          <DarkroomProvider>
            <LayerHost>
              <Frame />
            </LayerHost>
          </DarkroomProvider>
        </SyncProvider>
      </MembershipGate>
    </WorkspaceProvider>
  );
}
