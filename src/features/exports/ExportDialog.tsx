import { useState, type ReactNode } from 'react';

import type { ExportRequest } from '@/core/documents/job';
import { countLabel } from '@/core/model/labels';
import { routeById } from '@/core/project/routeEdits';
import { cutRefusalOf } from '@/core/takeoff/refusal';
import { useCutGate } from '@/features/review/useCutGate';
import { Checkbox } from '@/ui/Checkbox';
import { Dialog } from '@/ui/Dialog';
import { ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { List } from '@/ui/Panel';
import { useAttempt } from '@/ui/useAttempt';

import { useFormats, type Format } from './useFormats';

const REASONS_SHOWN = 3;

interface Props {
  request: ExportRequest;
  onClose: () => void;
}

function firstFew(reasons: readonly string[]): string {
  const rest = reasons.length > REASONS_SHOWN ? [`And ${reasons.length - REASONS_SHOWN} more.`] : [];
  return [...reasons.slice(0, REASONS_SHOWN), ...rest].join('\n');
}

export function ExportDialog({ request: { project, route, unit }, onClose }: Props): ReactNode {
  const formats = useFormats();
  const gate = useCutGate(project);
  const attempt = useAttempt();
  const [withCost, setWithCost] = useState(true);

  const asked = route ? [route] : project.routes;
  const refusals = asked.map((each) => cutRefusalOf(project, each, unit));
  const ready = asked.filter((_, index) => !refusals[index]);
  const reasons = refusals.filter((refusal) => refusal !== null);

  const exportAs = ({ send }: Format): Promise<void> =>
    gate.guard(ready, async (latest) => {
      const request = { project: latest, route: route && routeById(latest, route.id), unit };
      if (await attempt('Not exported.', () => send(request, withCost))) onClose();
    });

  if (ready.length === 0) {
    const message = firstFew(reasons) || 'Add a route and solve it first.';
    return <Dialog title="Not ready to export" message={message} closeLabel="Close" onClose={onClose} />;
  }
  return (
    <Dialog title={route ? 'Export this route' : 'Export this project'} onClose={onClose}>
      {reasons.length > 0 && (
        <Notice
          mood="warning"
          title={`Leaves out ${countLabel(reasons.length, 'route')}`}
          message={firstFew(reasons)}
        />
      )}
      <Checkbox label="Include cost" checked={withCost} onChange={setWithCost} />
      <List>
        {formats.map((format) => (
          <ListRow
            key={format.title}
            title={format.title}
            detail={format.detail}
            icon={format.icon}
            onPress={() => exportAs(format)}
          />
        ))}
      </List>
      {gate.dialog}
    </Dialog>
  );
}
