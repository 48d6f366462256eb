import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SettingsProvider } from '@/features/settings/SettingsProvider';
import { LayerHost } from '@/ui/layer/Layer';
import { FONTS, useColors } from '@/ui/theme';
import { ToastProvider } from '@/ui/Toast';

import { StoreProvider } from './StoreProvider';

// By default a change reaches the screens a timer later, so one that opens after a save would first show the old data.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

function createQueryClient(): QueryClient {
  // The data is on the device: it needs no network, and changes only when the app changes it.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: Infinity,
        retry: false,
        refetchOnWindowFocus: false,
        structuralSharing: false,
      },
    },
  });
}

export function AppLayout(): ReactNode {
  const colors = useColors();
  const [queryClient] = useState(createQueryClient);
  const [hasFonts, fontError] = useFonts({ [FONTS.regular]: Barlow_500Medium, [FONTS.bold]: Barlow_600SemiBold });
  const ground = { backgroundColor: colors.ground };
  return (
    <GestureHandlerRootView style={[ground, { flex: 1 }]}>
      <StatusBar style="auto" />
      <QueryClientProvider client={queryClient}>
        <ToastProvider>
          <StoreProvider>
            <SettingsProvider>
              {(hasFonts || fontError) && (
                <Stack
                  screenOptions={{ headerShown: false, contentStyle: ground }}
                  screenLayout={({ children }) => <LayerHost>{children}</LayerHost>}
                />
              )}
            </SettingsProvider>
          </StoreProvider>
        </ToastProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}
