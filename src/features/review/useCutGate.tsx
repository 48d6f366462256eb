import { router, usePathname } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { pipeTypeLabel } from '@/core/model/labels';
import type { PipeType } from '@/core/model/pipe';
import type { Project } from '@/core/model/project';
import type { Route } from '@/core/model/route';
import { sceneOf } from '@/core/project/sceneOf';
import { cutRefusalOf } from '@/core/takeoff/refusal';
import { takeoffsOf } from '@/core/takeoff/routeTakeoff';
import { DimensionsSheet } from '@/features/fittings/DimensionsSheet';
import { useSolve } from '@/features/routes/useSolve';
import { routePath } from '@/features/shell/paths';
import { Dialog } from '@/ui/Dialog';
import { useLengths } from '@/ui/length/useLengths';

type Proceed = (project: Project) => unknown;

interface CutGate {
  /**
   * Calls `proceed`, with the project as it then stands, once every route may be cut from.
   * A sheet that asked for dimensions stays up until `proceed` is done.
   */
  guard: (routes: readonly Route[], proceed: Proceed) => Promise<void>;
  dialog: ReactNode;
}

type Hold = { resume: Proceed } & (
  { kind: 'REFUSED'; message: string; route: Route } | { kind: 'ESTIMATE'; type: PipeType }
);

/** Stands before a cut checklist or an export. It refuses what may not be cut from, and has estimates confirmed. */
export function useCutGate(project: Project): CutGate {
  const { unit } = useLengths();
  const [hold, setHold] = useState<Hold | null>(null);
  const close = (): void => setHold(null);

  async function check(latest: Project, routeIds: ReadonlySet<string>, proceed: Proceed): Promise<void> {
    const routes = latest.routes.filter(({ id }) => routeIds.has(id));
    const resume: Proceed = (saved) => check(saved, routeIds, proceed);
    for (const route of routes) {
      const message = cutRefusalOf(latest, route, unit);
      if (message) return setHold({ kind: 'REFUSED', message, route, resume });
    }
    const estimated = takeoffsOf(latest, routes).find(({ isEstimate }) => isEstimate);
    if (estimated) return setHold({ kind: 'ESTIMATE', type: estimated.type, resume });
    await proceed(latest);
    close();
  }

  return {
    guard: (routes, proceed) => check(project, new Set(routes.map(({ id }) => id)), proceed),
    dialog:
      hold?.kind === 'ESTIMATE' ? (
        <DimensionsSheet
          key={pipeTypeLabel(hold.type)}
          project={project}
          type={hold.type}
          onSaved={hold.resume}
          onClose={close}
        />
      ) : (
        hold && <RefusalDialog project={project} {...hold} onClose={close} />
      ),
  };
}

interface RefusalProps {
  project: Project;
  route: Route;
  message: string;
  resume: Proceed;
  onClose: () => void;
}

function RefusalDialog({ project, route, message, resume, onClose }: RefusalProps): ReactNode {
  const { solve, progressDialog } = useSolve(project);
  const mendPath = routePath(project.id, route.id, route.solution ? 'review' : undefined);
  const isThere = usePathname() === mendPath;
  const open = (): void => {
    onClose();
    router.push(mendPath);
  };
  async function resolve(): Promise<void> {
    const solved = await solve([route]);
    if (solved) await resume(solved);
  }
  const elsewhere = isThere ? undefined : { label: 'Open the route', onPress: open };
  const confirm =
    route.status === 'STALE' && sceneOf(project, route) ? { label: 'Re-solve and go on', onPress: resolve } : elsewhere;
  return (
    <Dialog title="Not ready to cut" message={message} closeLabel="Close" confirm={confirm} onClose={onClose}>
      {progressDialog}
    </Dialog>
  );
}
