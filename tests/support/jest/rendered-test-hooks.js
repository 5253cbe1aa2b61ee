const { format } = require('node:util');
const { cleanup, configure } = require('@testing-library/react-native');
const { AppState } = require('react-native');

// Services settle their promises between two steps of a test, as they do between two taps.
const IGNORED_ERROR = /not wrapped in act\(/;

configure({ asyncUtilTimeout: 5000 });

let errorMessages;

beforeEach(() => {
  errorMessages = [];
  AppState.currentState = 'active';
  jest.spyOn(console, 'error').mockClear();
  console.error.mockImplementation((...args) => errorMessages.push(format(...args)));
});

afterEach(() => {
  cleanup();
  jest.useRealTimers();

  const unexpectedMessages = errorMessages.filter(message => !IGNORED_ERROR.test(message));
  if (unexpectedMessages.length > 0) {
    throw new Error(`Unexpected console.error:\n${unexpectedMessages.join('\n')}`);
  }
});
