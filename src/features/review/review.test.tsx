import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';
import { jobWith, moving } from '@test/runs';
import { router } from 'expo-router';

import { updateNode } from '@/core/project/routeEdits';
import { routePath } from '@/features/shell/paths';

const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('the checklist shows only confirmed, current cuts, and keeps the screen awake while it does', async () => {
  const solved = jobWith([
    { corners: moving([48], [0, 36]), material: 'CU_PRESS', size: '1/2' },
    { corners: moving([-12]) },
  ]);
  const [estimated, stale] = solved.routes;
  // This hub is longer than its route's old path.
  const project = updateNode(solved, stale.id, 'end', { hub: { kind: 'VALVE', layingLengthIn: 20 } });
  const release = jest.fn();
  const keepAwake = jest.fn(() => release);
  const holdCount = () => keepAwake.mock.calls.length - release.mock.calls.length;
  await renderApp({ projects: [project], url: routePath(project.id, estimated.id, 'review'), devices: { keepAwake } });

  expect(await screen.findByRole('button', { name: /^Segment 2, .*cut ≈ 35-1\/4"$/ })).toBeOnTheScreen();
  await press('button', 'Cut checklist');
  await press('checkbox', 'These match the fittings in hand');
  expect(holdCount()).toBe(0);
  await press('button', 'Confirm');

  await press('checkbox', 'Cut 2');
  expect(await screen.findByText('1 of 2 cut')).toBeOnTheScreen();
  expect(holdCount()).toBe(1);

  act(() => router.push(routePath(project.id, stale.id, 'checklist')));
  expect(await screen.findByText(/Re-solve it first/)).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(holdCount()).toBe(0);
});
