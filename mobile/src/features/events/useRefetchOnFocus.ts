import {useFocusEffect} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';
import {isRefetchPending, useAccountSession} from '../../services';

/** Approvals and other people's joins are not broadcast, so a screen refreshes when the user returns to it. */
export function useRefetchOnFocus({refetch}: Pick<UseQueryResult, 'refetch'>) {
  const {realtime} = useAccountSession();
  useFocusEffect(
    useCallback(() => {
      if (!isRefetchPending(realtime)) {
        void refetch({cancelRefetch: false});
      }
    }, [realtime, refetch]),
  );
}
