import { useMemo, useState, type ReactNode } from 'react';

import { countLabel, pipeTypeLabel, STATUS_LABELS } from '@/core/model/labels';
import { sceneOf } from '@/core/project/sceneOf';
import { useEditProject } from '@/features/projects/useEditProject';
import type { ProjectProps } from '@/features/projects/withProject';
import { projectPath } from '@/features/shell/paths';
import { SitePreview } from '@/features/viewer/SitePreview';
import { Button } from '@/ui/Button';
import { Checkbox } from '@/ui/Checkbox';
import { Notice } from '@/ui/Notice';
import { Panel } from '@/ui/Panel';
import { goBack, Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

import { PlannedRuns } from './PlannedRuns';
import { usePlan } from './usePlan';

export function PlanScreen({ project }: ProjectProps): ReactNode {
  const editProject = useEditProject(project);
  const { outcome, plan, discard, progressDialog } = usePlan(project);
  const readyIds = useMemo(
    () => project.routes.filter((route) => sceneOf(project, route)).map(({ id }) => id),
    [project],
  );
  // A converted run may be built already, so it is moved only when asked.
  const [chosenIds, setChosenIds] = useState(() =>
    project.routes.filter(({ id, status }) => status !== 'CONVERTED' && readyIds.includes(id)).map(({ id }) => id),
  );
  const planned = outcome?.status === 'PLANNED' ? outcome : null;
  const parent = projectPath(project.id);

  async function apply(): Promise<void> {
    const undoMessage = `Planned and converted ${countLabel(chosenIds.length, 'run')}.`;
    if (planned && (await editProject(planned.apply, { undoMessage }))) goBack(parent);
  }

  const choose = (routeId: string, isChosen: boolean): void =>
    setChosenIds(readyIds.filter((id) => (id === routeId ? isChosen : chosenIds.includes(id))));

  return (
    // A new key starts the result at its top, and keeps a double tap on Plan from applying it unseen.
    <Screen
      key={outcome?.status}
      title="Plan together"
      subtitle={project.name}
      parent={parent}
      picture={<SitePreview project={planned?.preview ?? project} />}
      footer={
        planned ? (
          <>
            <Button label="Change runs" onPress={discard} />
            <Button grow variant="primary" label="Apply" onPress={apply} />
          </>
        ) : (
          <Button
            grow
            variant="primary"
            label={chosenIds.length < 2 ? 'Choose two runs or more' : `Plan ${countLabel(chosenIds.length, 'run')}`}
            disabled={chosenIds.length < 2}
            onPress={() => plan(chosenIds)}
          />
        )
      }
    >
      {outcome?.status === 'FAILED' && (
        <Notice
          mood="danger"
          title={`“${outcome.routeName}” can't be placed, so nothing was changed`}
          message={outcome.reason}
        />
      )}
      {planned ? (
        <PlannedRuns project={planned.preview} routeIds={chosenIds} ordersTried={planned.ordersTried} />
      ) : (
        <>
          <Text tone="muted">
            Each run keeps its clearance from the others and leaves their ports free. You see the result before anything
            changes.
          </Text>
          <Section
            title="Runs"
            action={{
              label: chosenIds.length > 0 ? 'Choose none' : 'Choose all',
              onPress: () => setChosenIds(chosenIds.length > 0 ? [] : readyIds),
            }}
          >
            <Panel>
              {project.routes.map((route) => (
                <Checkbox
                  key={route.id}
                  label={route.name}
                  hint={
                    readyIds.includes(route.id)
                      ? `${pipeTypeLabel(route)} · ${STATUS_LABELS[route.status]}`
                      : 'Needs its size and both ends first'
                  }
                  disabled={!readyIds.includes(route.id)}
                  checked={chosenIds.includes(route.id)}
                  onChange={(isChosen) => choose(route.id, isChosen)}
                />
              ))}
            </Panel>
          </Section>
        </>
      )}
      {progressDialog}
    </Screen>
  );
}
