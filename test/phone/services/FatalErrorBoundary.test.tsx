import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { FatalErrorBoundary } from '@/services/phone/FatalErrorBoundary';

const renderError = new Error('Render failed');

function FailingComponent() {
  throw renderError;
}

afterEach(() => jest.restoreAllMocks());

test('renders its children', () => {
  render(<Text>Home</Text>, { wrapper: FatalErrorBoundary });

  expect(screen.getByText('Home')).toBeOnTheScreen();
});

test('passes a render error to the global handler as fatal', () => {
  const globalHandler = jest.fn();
  jest.spyOn(ErrorUtils, 'getGlobalHandler').mockReturnValue(globalHandler);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  render(<FailingComponent />, { wrapper: FatalErrorBoundary });

  expect(globalHandler.mock.calls).toEqual([[renderError, true]]);
});
