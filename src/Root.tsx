// Its listener must be added before the router's.
import '@/ui/browserExits';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Devices } from '@/devices/devices';
import { DevicesContext } from '@/features/shell/services';

const routeFiles = require.context('./app', true, /\.tsx$/);

export function Root({ devices }: { devices: Devices }): ReactNode {
  return (
    <DevicesContext value={devices}>
      <ExpoRoot context={routeFiles} />
    </DevicesContext>
  );
}
