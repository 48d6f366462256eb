import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';
import { jobWith, moving } from '@test/runs';

import { updateNode } from '@/core/project/routeEdits';
import { routePath } from '@/features/shell/paths';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('confirmed estimates lead to a checklist that keeps the screen awake until it is left', async () => {
  const project = jobWith([{ corners: moving([48], [0, 36]), material: 'CU_PRESS', size: '1/2' }]);
  const release = jest.fn();
  const keepAwake = jest.fn(() => release);
  await renderApp({
    projects: [project],
    url: routePath(project.id, project.routes[0].id, 'review'),
    devices: { keepAwake },
  });

  expect(
    await screen.findByRole('button', { name: 'Segment 2, +Y north, center to center 36", cut ≈ 35-1/4"' }),
  ).toBeOnTheScreen();
  await press('button', 'Cut checklist');
  await press('checkbox', 'These match the fittings in hand');
  expect(keepAwake).not.toHaveBeenCalled();
  await press('button', 'Confirm');

  await press('checkbox', 'Cut 2');
  expect(await screen.findByText('1 of 2 cut')).toBeOnTheScreen();
  expect([keepAwake.mock.calls.length, release.mock.calls.length]).toEqual([1, 0]);
  await press('button', 'Back');
  expect(release).toHaveBeenCalledTimes(1);
});

test('the checklist of a stale route shows no cut, even one that a new hub has made impossible', async () => {
  const solved = jobWith([{ corners: moving([12]) }]);
  const { id } = solved.routes[0];
  const project = updateNode(solved, id, 'end', { hub: { kind: 'VALVE', layingLengthIn: 20 } });
  await renderApp({ projects: [project], url: routePath(project.id, id, 'checklist') });

  expect(await screen.findByText(/Re-solve it first/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
