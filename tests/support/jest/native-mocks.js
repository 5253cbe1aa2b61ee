require('react-native-gesture-handler/jestSetup');

jest.mock('react-native/Libraries/Components/View/View', () => require('./view-mock'));
jest.mock('react-native/Libraries/AppState/AppState', () => require('./app-state-mock'));

// The iOS implementation ignores its listeners.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android')
);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);

// The test renderer has no native view tags, and a sheet's scroll view needs one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

// FlashList's own setup file replaces the list with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 80, height: 80 })
}));

require('react-native').Dimensions.set({
  window: { width: 390, height: 844, scale: 3, fontScale: 1 }
});
require('react-native-reanimated').setUpTests();
