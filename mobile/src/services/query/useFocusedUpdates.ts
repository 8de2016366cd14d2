import {useIsFocused} from '@react-navigation/native';
import type {UseQueryOptions} from '@tanstack/react-query';

export type UpdateOptions = Pick<UseQueryOptions, 'notifyOnChangeProps'>;

/** Query options under which a covered screen does not render. It reads the latest data when it is focused again. */
export function useFocusedUpdates(): UpdateOptions {
  return {notifyOnChangeProps: useIsFocused() ? undefined : []};
}
