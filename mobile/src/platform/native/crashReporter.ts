import {TurboModuleRegistry} from 'react-native';
import type {CrashReporter} from '../types';

type CrashlyticsModule = typeof import('@react-native-firebase/crashlytics');

/** Keeps the class and stack frames. A message can quote text that users wrote. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`thrown value of type ${typeof error}`);
  }
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return Object.assign(new Error(error.name), {
    stack: [error.name, ...frames].join('\n'),
  });
}

/** Reports nothing in a build that was made without Firebase's configuration. */
export function createCrashReporter(): CrashReporter {
  if (!TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) {
    return {recordError() {}};
  }
  // Loaded here, because the package requires its native module.
  const {
    getCrashlytics,
    recordError,
  }: CrashlyticsModule = require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();

  // getCrashlytics has installed a global handler that uploads error messages.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    const reportUncaughtError = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      reportUncaughtError(redactError(error), isFatal),
    );
  }
  return {recordError: error => recordError(crashlytics, redactError(error))};
}
