import type {StyleProp, ViewStyle} from 'react-native';
import type {UseQueryResult} from '@tanstack/react-query';
import {isToday} from 'date-fns/isToday';
import {formatDate, formatTime} from '../formatting';
import {NetworkError, useAccountSession, useIsOffline} from '../services';
import {Banner} from '../ui';

interface OfflineBannerProps {
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'error' | 'refetch'>;
  style?: StyleProp<ViewStyle>;
}

/** Dates the cached content of `query` while it cannot be refreshed. */
export function OfflineBanner({
  query: {data, dataUpdatedAt, error, refetch},
  style,
}: OfflineBannerProps) {
  const {realtime} = useAccountSession();
  const isOffline = useIsOffline() || error instanceof NetworkError;
  if (data === undefined || !(isOffline || error)) {
    return null;
  }

  function retryConnection() {
    realtime.connectSocket();
    void refetch();
  }

  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title={isOffline ? "You're offline." : "Couldn't refresh."}
      message={`Last updated ${isToday(dataUpdatedAt) ? `at ${formatTime(dataUpdatedAt)}` : `on ${formatDate(dataUpdatedAt)}`}.`}
      action={{label: 'Retry', onPress: retryConnection}}
      style={style}
    />
  );
}
