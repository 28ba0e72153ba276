import { format } from 'node:util';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
  LayoutAnimationConfig: ({ children }: { children: unknown }) => children,
}));

// Jest has no layout engine. The package's own jestSetup mocks an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1200 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// Any warning fails its test. A test that expects one calls `captureConsole`.
let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['warn', 'error'] as const) {
    jest.spyOn(console, level).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n')}`);
  }
});
