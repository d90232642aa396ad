import { registerRootComponent } from 'expo';
import App from './App';
import { defineBackgroundTask } from './lib/background';
import { syncWhileClosed } from './providers/backgroundSync';

defineBackgroundTask(syncWhileClosed);
registerRootComponent(App);
