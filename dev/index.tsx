import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { realDevices } from '@/devices/realDevices';
import { Root } from '@/Root';

import { simulatedSight } from './simulatedSight';

const devices = { ...realDevices, sights: [...realDevices.sights, simulatedSight] };

registerRootComponent(() => <Root devices={devices} />);
