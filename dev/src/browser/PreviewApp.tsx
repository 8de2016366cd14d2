import {App} from '@samewhere/mobile/src/App';
import type {Platform} from '@samewhere/mobile/src/platform/types';
import {saveSession} from '@samewhere/mobile/src/services/session/sessionStorage';
import {takeLaunchSession} from './launchState';
import {appleSignIn} from './standIns/appleSignIn';
import {DateTimePicker} from './standIns/DateTimePicker';
import {sendMessageOnEnter} from './standIns/keyboard';
import {FontScaleProvider} from './standIns/fontScaling';
import {links} from './standIns/links';
import {mediaPicker} from './standIns/mediaPicker';
import {createFakePushService} from './standIns/pushService';
import {share} from './standIns/share';
import {keyValueStorage, secureStorage} from './standIns/storage';

const platform: Platform = {
  serverUrl: window.location.origin,
  secureStorage,
  keyValueStorage,
  mediaPicker,
  DateTimePicker,
  share,
  links,
  appleSignIn,
  crashReporter: {recordError: error => console.error('Crash report', error)},
  applyAppearance(appearance) {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? '' : appearance;
  },
  createPushService: createFakePushService,
};

// react-native-web stops key events from bubbling.
window.addEventListener('keydown', sendMessageOnEnter, {capture: true});

const launchSession = takeLaunchSession();
if (launchSession) {
  await saveSession(secureStorage, launchSession);
}

export function PreviewApp() {
  return (
    <FontScaleProvider>
      <App platform={platform} />
    </FontScaleProvider>
  );
}
