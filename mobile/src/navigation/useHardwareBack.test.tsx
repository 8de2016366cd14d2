import {NavigationContainer} from '@react-navigation/native';
import {renderHook} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {useHardwareBack} from './useHardwareBack';

test('consumes the back button with the latest handler, and releases it when there is none', () => {
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  const pressBack = () => [...listeners].some(listener => listener());
  const [firstHandler, secondHandler] = [jest.fn(), jest.fn()];
  const {rerender} = renderHook(useHardwareBack, {
    initialProps: firstHandler,
    wrapper: NavigationContainer,
  });

  rerender(secondHandler);
  expect(pressBack()).toBe(true);
  rerender(undefined);
  expect(pressBack()).toBe(false);

  expect(firstHandler).not.toHaveBeenCalled();
  expect(secondHandler).toHaveBeenCalledTimes(1);
});
