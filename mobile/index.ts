import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { defineBackgroundSync } from '@/services/device/backgroundSync';
import { syncInBackground } from '@/services/launch';

defineBackgroundSync(syncInBackground);
registerRootComponent(App);
