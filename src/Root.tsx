// Its listener must be added before the router's.
import '@/ui/browserExits';

import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Devices } from '@/devices/devices';
import { DevicesContext } from '@/features/shell/services';
import { IsDarkContext } from '@/ui/theme';

const routeFiles = require.context('./app', true, /\.tsx$/);

export function Root({ devices }: { devices: Devices }): ReactNode {
  return (
    <DevicesContext value={devices}>
      <SchemeProvider>
        <ExpoRoot context={routeFiles} />
      </SchemeProvider>
    </DevicesContext>
  );
}

// Apart from Root, because ExpoRoot starts the app afresh whenever it is rendered again.
function SchemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <IsDarkContext value={useColorScheme() === 'dark'}>{children}</IsDarkContext>;
}
