import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { renderScreen } from '../../testing';
import { ErrorBoundary, remountDelayMs } from './ErrorBoundary';

const renderError = new Error('render failed');

beforeEach(() => {
  jest.useFakeTimers();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Renders a child that throws until its error has been reported. */
function renderFailingChild() {
  const onError = jest.fn();
  function Child() {
    if (onError.mock.calls.length === 0) {
      throw renderError;
    }
    return <Text>Keypad</Text>;
  }
  renderScreen(() => (
    <ErrorBoundary onError={onError}>
      <Child />
    </ErrorBoundary>
  ));
  return onError;
}

it('reports a render error', () => {
  expect(renderFailingChild()).toHaveBeenCalledWith(renderError);
});

it('remounts its children without a tap', () => {
  renderFailingChild();

  act(() => jest.advanceTimersByTime(remountDelayMs));

  expect(screen.getByText('Keypad')).toBeVisible();
});
