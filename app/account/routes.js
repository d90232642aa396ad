import AccountScreen from './AccountScreen';
import NewWorkspaceScreen from './NewWorkspaceScreen';
import SignInAgainScreen from './SignInAgainScreen';
import TwoStepScreen from './TwoStepScreen';

export const routes = [
  { name: 'Account', path: 'account', component: AccountScreen, menu: 'you', icon: 'user' },
  { name: 'TwoStep', path: 'account/two-step', component: TwoStepScreen },
  { name: 'SignInAgain', path: 'account/sign-in', component: SignInAgainScreen },
  { name: 'NewWorkspace', path: 'account/new-workspace', component: NewWorkspaceScreen },
].map((route) => ({ ...route, parent: 'Account' }));
