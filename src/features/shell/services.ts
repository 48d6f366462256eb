import type { Devices } from '@/devices/devices';
import type { Store } from '@/storage/store';
import { requiredContext } from '@/ui/requiredContext';

export const [DevicesContext, useDevices] = requiredContext<Devices>('The set of devices');

export const [StoreContext, useStore] = requiredContext<Store>('The store');
