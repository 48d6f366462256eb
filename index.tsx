import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { realDevices } from '@/devices/realDevices';
import { Root } from '@/Root';

registerRootComponent(() => <Root devices={realDevices} />);
