import InviteScreen from './InviteScreen';
import JoinScreen from './JoinScreen';
import MemberScreen from './MemberScreen';
import ProjectAccessScreen from './ProjectAccessScreen';
import TeamScreen from './TeamScreen';

// Team opens on every plan, because removing a member must work after a downgrade.
const forAdmins = [
  { name: 'Team', path: 'team', component: TeamScreen, menu: 'company', icon: 'users' },
  { name: 'Invite', path: 'team/invite', component: InviteScreen },
  { name: 'ProjectAccess', path: 'team/access', component: ProjectAccessScreen },
  { name: 'Member', path: 'team/:id', component: MemberScreen },
].map((route) => ({ ...route, needs: 'team', parent: 'Team' }));

export const routes = [
  ...forAdmins,
  { name: 'Join', path: 'join', component: JoinScreen, parent: 'Account' },
];
