import {useFocusEffect} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import {useCallback} from 'react';

/** Approvals and other people's joins are not broadcast, so a screen refreshes when the user returns to it. */
export function useRefetchOnFocus({refetch}: Pick<UseQueryResult, 'refetch'>) {
  useFocusEffect(
    useCallback(() => void refetch({cancelRefetch: false}), [refetch]),
  );
}
