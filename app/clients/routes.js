import ClientFormScreen from './ClientFormScreen';
import ClientListScreen from './ClientListScreen';
import ClientScreen from './ClientScreen';

export const routes = [
  { name: 'Clients', path: 'clients', component: ClientListScreen, menu: 'work', icon: 'book' },
  { name: 'NewClient', path: 'clients/new', component: ClientFormScreen },
  { name: 'Client', path: 'clients/:id', component: ClientScreen },
  { name: 'EditClient', path: 'clients/:id/edit', component: ClientFormScreen },
].map((route) => ({ ...route, needs: 'money', parent: 'Clients' }));
