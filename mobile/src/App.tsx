import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppearanceProvider} from './features/settings/AppearanceProvider';
import {PlatformProvider, type Platform} from './platform';
import {CrashBoundary} from './root/CrashBoundary';
import {SessionRoot} from './root/SessionRoot';
import {SessionProvider} from './services/session/SessionProvider';
import {ToastProvider} from './ui';

export function App({platform}: {platform: Platform}) {
  return (
    <PlatformProvider platform={platform}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <AppearanceProvider>
              <CrashBoundary crashReporter={platform.crashReporter}>
                <ToastProvider>
                  <SessionProvider>
                    <SessionRoot />
                  </SessionProvider>
                </ToastProvider>
              </CrashBoundary>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformProvider>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
