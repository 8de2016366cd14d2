import {createPushService} from '../pushService';
import type {Platform} from '../types';
import {applyAppearance} from './appearance';
import {appleSignIn} from './appleSignIn';
import {createCrashReporter} from './crashReporter';
import {DateTimePicker} from './DateTimePicker';
import {keyValueStorage} from './keyValueStorage';
import {links} from './links';
import {mediaPicker} from './mediaPicker';
import {createSecureStorage} from './secureStorage';
import {share} from './share';

export function createNativePlatform(serverUrl: string): Platform {
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    crashReporter: createCrashReporter(),
    secureStorage: createSecureStorage(),
    keyValueStorage,
    mediaPicker,
    DateTimePicker,
    share,
    links,
    appleSignIn,
    applyAppearance,
    createPushService,
  };
}
