import InventoryScreen from './InventoryScreen';
import ItemFormScreen from './ItemFormScreen';
import ItemScreen from './ItemScreen';

export const routes = [
  {
    name: 'Inventory',
    path: 'inventory',
    component: InventoryScreen,
    menu: 'work',
    icon: 'package',
  },
  { name: 'NewItem', path: 'inventory/new', component: ItemFormScreen },
  { name: 'Item', path: 'inventory/:id', component: ItemScreen },
  { name: 'EditItem', path: 'inventory/:id/edit', component: ItemFormScreen },
].map((route) => ({ ...route, needs: 'money', parent: 'Inventory' }));
