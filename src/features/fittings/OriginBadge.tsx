import BookOpen from 'lucide-react-native/icons/book-open';
import type { ComponentProps, ReactNode } from 'react';

import type { DimensionsOrigin } from '@/core/catalog/catalog';
import { Badge } from '@/ui/Badge';

const LOOKS: Record<DimensionsOrigin['kind'], ComponentProps<typeof Badge>> = {
  CATALOG: { label: 'Catalog', mood: 'info', icon: BookOpen },
  ESTIMATE: { label: 'Estimate', mood: 'warning' },
  CUSTOM: { label: 'Yours', mood: 'success' },
};

export function OriginBadge({ origin }: { origin: DimensionsOrigin }): ReactNode {
  return <Badge {...LOOKS[origin.kind]} />;
}
