import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { renderApp } from './renderApp';

const press = async (name, role = 'button', scope = screen) => fireEvent.press(await scope.findByRole(role, { name }));

async function choose(name, scope = screen) {
  await press(name, 'radio', scope);
  await scope.findByRole('radio', { name, checked: true });
}

async function setNode(role, point, face, connection) {
  const card = within(screen.getByLabelText(role));
  await press('Manual', 'button', card);
  for (const [axis, name] of ['X', 'Y', 'Z'].entries())
    fireEvent.changeText(await screen.findByLabelText(name), point[axis]);
  await press('Save');
  await waitFor(() => expect(screen.queryByText('Save')).toBeNull());
  await choose(face, card);
  await choose(connection, card);
}

test('two measured ends go in, and a route and its cuts come out', async () => {
  const { database } = await renderApp();
  await screen.findByText('No projects yet');
  await press('Create');
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Utility room');
  await press('Create project');
  await press('Add route');
  await choose('2"');
  await setNode('Start', ['0', '0', '0'], '+X east', /^Male/);
  await setNode('End', [`4'`, '36', '0'], '−Y south', /^Female/);
  await press('Solve');
  await screen.findByRole('heading', { name: '3D View' });
  await press('Review');

  const segments = within(await screen.findByLabelText('Segments'));
  expect(segments.getByText('47-7/8"')).toBeOnTheScreen();
  expect(segments.getByText('34-3/4"')).toBeOnTheScreen();
  expect(screen.getByText(/does not replace local code/)).toBeOnTheScreen();
  expect(await database.getAllAsync('SELECT cutIn FROM segments ORDER BY seq', [])).toEqual([
    { cutIn: 47.875 },
    { cutIn: 34.71875 },
  ]);
});
