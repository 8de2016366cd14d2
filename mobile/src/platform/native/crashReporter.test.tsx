import {getCrashlytics, recordError} from '@react-native-firebase/crashlytics';
import {TurboModuleRegistry} from 'react-native';
import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => ({isCrashlyticsCollectionEnabled: true})),
  recordError: jest.fn(),
}));

function createErrorWithUserText() {
  return new TypeError(
    'cannot send to ines@example.com: meet me\n    at the pier',
  );
}

function expectRedacted(error) {
  expect(error.message).toBe('TypeError');
  expect(error.stack).toContain('createErrorWithUserText');
  expect(error.stack).not.toMatch(/ines@|the pier/);
}

beforeEach(() => jest.clearAllMocks());

test('does not start Crashlytics when its native module is not linked', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce(null);

  createCrashReporter().recordError(new Error('failure'));

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('removes the message from recorded and uncaught errors', () => {
  jest.spyOn(TurboModuleRegistry, 'get').mockReturnValueOnce({});
  const libraryHandler = jest.fn();
  ErrorUtils.setGlobalHandler(libraryHandler);

  createCrashReporter().recordError(createErrorWithUserText());
  ErrorUtils.getGlobalHandler()(createErrorWithUserText(), true);

  expectRedacted(recordError.mock.lastCall[1]);
  expectRedacted(libraryHandler.mock.lastCall[0]);
  expect(libraryHandler.mock.lastCall[1]).toBe(true);
});
