import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {
  useEffect,
  useMemo,
  useState,
  type ComponentType,
  type PropsWithChildren,
} from 'react';
import {StatusBar} from 'react-native';
import type {ScreenTable} from '../navigation/types';
import type {PendingLink} from '../navigation/usePendingLink';
import {useTheme} from '../theme';

const NativeStack = createNativeStackNavigator();

function useNavigationTheme() {
  const {scheme, colors} = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [scheme, colors],
  );
}

/** A stack that starts on the first of `screens` and opens `pendingLink` on top of it. `children` overlay every screen. */
export function StackNavigator({
  screens,
  pendingLink,
  children,
}: PropsWithChildren<{
  screens: ScreenTable;
  pendingLink?: PendingLink;
}>) {
  const theme = useNavigationTheme();
  const navigation = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const {target, clearTarget} = pendingLink ?? {};

  useEffect(() => {
    if (isReady && target) {
      navigation.dispatch(StackActions.push(target.name, target.params));
      clearTarget?.();
    }
  }, [isReady, navigation, target, clearTarget]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <NativeStack.Navigator screenOptions={{headerShown: false}}>
        {Object.entries(screens).map(([name, component]) => (
          // `ScreenTable` has already matched each component with its parameters.
          <NativeStack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
          />
        ))}
      </NativeStack.Navigator>
      {children}
    </NavigationContainer>
  );
}
