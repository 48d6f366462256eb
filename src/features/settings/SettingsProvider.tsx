import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useStore } from '@/features/shell/services';
import { StorageFailure } from '@/features/shell/StartupNotice';
import { LengthUnitContext } from '@/ui/length/unitContext';

export const SETTINGS_KEY = ['settings'];

export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useStore();
  const { data: settings, error } = useQuery({ queryKey: SETTINGS_KEY, queryFn: () => store.loadSettings() });
  if (error) return <StorageFailure error={error} />;
  return settings && <LengthUnitContext value={settings.lengthUnit}>{children}</LengthUnitContext>;
}
