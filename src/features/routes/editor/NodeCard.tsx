import type { ReactNode } from 'react';

import { isSamePoint, type Vec3 } from '@/core/geometry/vector';
import { ROLE_LABELS } from '@/core/model/labels';
import type { Connection, Role, RouteNode } from '@/core/model/route';
import { updateNode } from '@/core/project/routeEdits';
import { MeasureButtons } from '@/features/measuring/MeasureButtons';
import { useEditProject } from '@/features/projects/useEditProject';
import { FieldNote } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { PointReadout } from '@/ui/length/PointReadout';
import { Panel } from '@/ui/Panel';
import { Section } from '@/ui/Section';

import { ConnectionPicker } from './ConnectionPicker';
import type { EditorProps } from './editorProps';
import { EndFittings } from './EndFittings';
import { FacePicker } from './FacePicker';

export function NodeCard({ project, route, role, typed, showsGaps }: EditorProps & { role: Role }): ReactNode {
  const editProject = useEditProject(project);
  const node = route[role];
  const otherPoint = route[role === 'start' ? 'end' : 'start'].point;
  const update = (change: Partial<RouteNode>): Promise<unknown> =>
    editProject((current) => updateNode(current, route.id, role, change));
  const gap = (isSet: unknown, message: string): string | undefined => (showsGaps && !isSet ? message : undefined);

  const check = (point: Vec3): string | null =>
    otherPoint && isSamePoint(point, otherPoint) ? "Start and End can't be the same point. Change one of them." : null;

  async function chooseConnection(conn: Connection): Promise<void> {
    if (conn !== node.conn && (await update({ conn }))) typed.followConnection(role);
  }

  return (
    <Section title={ROLE_LABELS[role]}>
      <Panel>
        <Column gap="sm">
          <PointReadout point={node.point} />
          <FieldNote
            error={(node.point && check(node.point)) ?? gap(node.point, 'Measure this end in one of these ways.')}
          />
          <MeasureButtons
            project={project}
            subject={ROLE_LABELS[role]}
            point={node.point}
            check={check}
            onMeasured={update}
          />
        </Column>
        <FacePicker
          value={node.face}
          error={gap(node.face, 'Choose the way that this opening faces.')}
          onChange={(face) => void update({ face })}
        />
        <ConnectionPicker
          value={node.conn}
          error={gap(node.conn, 'Choose how the new pipe joins here.')}
          onChange={chooseConnection}
        />
        <EndFittings role={role} node={node} typed={typed} />
      </Panel>
    </Section>
  );
}
