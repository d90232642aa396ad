import BrandingScreen from './BrandingScreen';
import BusinessScreen from './BusinessScreen';

const setting = { needs: 'settings', menu: 'company' };

export const routes = [
  { ...setting, name: 'Business', path: 'business', component: BusinessScreen, icon: 'briefcase' },
  { ...setting, name: 'Branding', path: 'branding', component: BrandingScreen, icon: 'droplet' },
];
