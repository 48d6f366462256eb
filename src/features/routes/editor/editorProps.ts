import type { RouteChange } from '@/core/project/routeEdits';
import type { RouteProps } from '@/features/projects/withProject';

import type { TypedSettings } from './useTypedSettings';

/** What each part of the Route editor is given. */
export interface EditorProps extends RouteProps {
  typed: TypedSettings;
  update: (change: RouteChange, options?: { undoMessage: string }) => Promise<unknown>;
  /** Set once a solve has been asked for. Until then, a choice not yet made is no error. */
  showsGaps: boolean;
}
