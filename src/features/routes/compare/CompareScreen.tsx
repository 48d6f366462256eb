import { router } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import type { Route } from '@/core/model/route';
import { alternativesOf, chooseOption } from '@/core/project/alternatives';
import { sceneOf, type RouteScene } from '@/core/project/sceneOf';
import { compareOptions, type CompareResult } from '@/core/routing/compare';
import { useEditProject } from '@/features/projects/useEditProject';
import type { RouteProps } from '@/features/projects/withProject';
import { projectPath, routePath } from '@/features/shell/paths';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Row } from '@/ui/layout';
import { useLengths } from '@/ui/length/useLengths';
import { Notice } from '@/ui/Notice';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/Screen';

import { useConversion } from '../useConversion';
import { useTask } from '../useTask';
import { AlternativeGrid } from './AlternativeGrid';

export function CompareScreen({ project, route }: RouteProps): ReactNode {
  const scene = useMemo(() => (route.status === 'CONVERTED' ? null : sceneOf(project, route)), [project, route]);
  const unlock = useConversion(project.id, route);
  const editor = routePath(project.id, route.id);
  return (
    <Screen title="Compare" subtitle={route.name} parent={editor} width="full">
      {scene ? (
        <Comparison project={project} route={route} scene={scene} />
      ) : (
        <EmptyState title="Nothing to compare yet" message={whyNot(route)}>
          <Button
            variant="primary"
            {...(unlock ?? { label: 'Finish the route', onPress: () => router.dismissTo(editor) })}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

function whyNot({ status }: Route): string {
  return status === 'CONVERTED'
    ? 'This route is locked. Unlock it to see other ways to run it.'
    : 'The route needs its size and both ends first.';
}

function Comparison({ project, route, scene }: RouteProps & { scene: RouteScene }): ReactNode {
  const { unit } = useLengths();
  const editProject = useEditProject(project);
  const { run, progress, cancel } = useTask();
  const [found, setFound] = useState({ scene, results: [] as CompareResult[] });

  useEffect(() => {
    const results: CompareResult[] = [];
    const onResult = (result: CompareResult): void => {
      results.push(result);
      setFound({ scene, results: [...results] });
    };
    void run((clock) => compareOptions(scene, { clock, onResult }));
  }, [run, scene]);

  const results = useMemo(() => (found.scene === scene ? found.results : []), [found, scene]);
  const alternatives = useMemo(
    () => alternativesOf(project, route, scene, results, unit),
    [project, route, scene, results, unit],
  );

  async function choose(choice: CompareResult): Promise<void> {
    if (await editProject((current) => chooseOption(current, route.id, scene, choice)))
      router.dismissTo(routePath(project.id, route.id, 'view'));
  }

  return (
    <>
      <AlternativeGrid alternatives={alternatives} onChoose={({ choice }) => choose(choice)} />
      {progress !== null && (
        <Row gap="md">
          <Column fill>
            <ProgressBar label="Finding more options" fraction={progress} />
          </Column>
          <Button label="Stop" onPress={cancel} />
        </Row>
      )}
      {results.map(
        ({ option, result }) =>
          result.status === 'FAILED' && (
            <Notice
              key={option.key}
              mood="warning"
              title={`${option.label}: no route`}
              message={result.failure.reason}
            />
          ),
      )}
      {alternatives.some(({ cost }) => cost.isPartial) && (
        <Notice
          message="Some prices are missing, so these costs can't be compared yet."
          actions={[{ label: 'Edit prices', onPress: () => router.navigate(projectPath(project.id, 'prices')) }]}
        />
      )}
    </>
  );
}
