import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// Native code cannot run here. Each library's own mock stands in for it where there is one.
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: listener => listener({ isConnected: false }),
}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-location', () => ({ hasStartedLocationUpdatesAsync: async () => false }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-video', () => ({}));

test('the production entry starts on React Native with no network, and its calculator works', async () => {
  jest.useFakeTimers();
  Object.assign(process.env, {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-entry',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_REGION: 'asia-east2',
    EXPO_PUBLIC_LINK_ORIGIN: 'https://hairpin.example',
  });
  const request = jest.fn();
  Object.assign(globalThis, { fetch: request, XMLHttpRequest: request });
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const Root = register.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<Root />);

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
  fireEvent.press(await screen.findByRole('button', { name: 'New bikes' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Calculator' }));
  fireEvent.changeText(await screen.findByLabelText('Bike price'), '4万');
  fireEvent.changeText(screen.getByLabelText('Displacement'), '300');
  expect(await screen.findByText('¥44,340')).toBeOnTheScreen();
  expect(request).not.toHaveBeenCalled();
}, 400_000);
