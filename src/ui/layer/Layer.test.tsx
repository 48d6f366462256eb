import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { aProject, aRoute } from '@test/builders';
import { renderApp } from '@test/renderApp';

import { routePath } from '@/features/shell/paths';

const press = (label) => fireEvent.press(screen.getByLabelText(label));

test('a sheet covers its screen, its keypad ignores stray selections, and Back closes one layer at a time', async () => {
  const backHandlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    backHandlers.push(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
  const pressBack = () => act(() => void backHandlers.at(-1)());
  const route = aRoute();
  const project = aProject({ routes: [route] });
  await renderApp({ projects: [project], url: routePath(project.id, route.id) });

  fireEvent.press((await screen.findAllByText('Manual'))[1]);
  expect(screen.queryByText('Solve')).toBeNull();

  const x = screen.getByLabelText('X');
  const select = (start, end) => fireEvent(x, 'selectionChange', { nativeEvent: { selection: { start, end } } });
  fireEvent(x, 'focus', {});
  select(3, 3);
  press('5');
  select(0, 1);
  press('2');
  expect(x).toHaveDisplayValue('52');
  fireEvent(x, 'blur', {});
  act(() => jest.advanceTimersByTime(1_000));

  pressBack();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  pressBack();
  expect(screen.getByLabelText('X')).toHaveDisplayValue('52');
  pressBack();
  fireEvent.press(screen.getByText('Discard'));
  expect(screen.getByText('Solve')).toBeOnTheScreen();
});
