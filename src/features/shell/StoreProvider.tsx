import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Store } from '@/storage/store';

import { StoreContext, useDevices } from './services';
import { StartupNotice, StorageFailure } from './StartupNotice';

export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const { openDatabase } = useDevices();
  const [isWaiting, setWaiting] = useState(false);
  const { data: store, error } = useQuery({
    queryKey: ['store'],
    queryFn: async () => Store.open(await openDatabase(() => setWaiting(true))),
  });

  if (store) return <StoreContext value={store}>{children}</StoreContext>;
  if (error) return <StorageFailure error={error} />;
  if (!isWaiting) return null;
  return (
    <StartupNotice
      title="Open in another tab"
      message="Only one tab at a time can use your projects. Close the other tab, and this one will carry on by itself."
    />
  );
}
