import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ComponentProps, ReactNode } from 'react';

import { STATUS_LABELS } from '@/core/model/labels';
import type { RouteStatus } from '@/core/model/route';
import { Badge } from '@/ui/Badge';

const LOOKS: Record<RouteStatus, Omit<ComponentProps<typeof Badge>, 'label'>> = {
  DRAFT: { mood: 'info', icon: Pencil },
  SOLVED: { mood: 'success' },
  FAILED: { mood: 'danger' },
  STALE: { mood: 'warning', icon: RefreshCw },
  CONVERTED: { mood: 'success', icon: Lock },
};

export function StatusBadge({ status }: { status: RouteStatus }): ReactNode {
  return <Badge label={STATUS_LABELS[status]} {...LOOKS[status]} />;
}

export function HeldBackBadge(): ReactNode {
  return <Badge mood="warning" label="No cuts: see Review" />;
}
