import type {StyleProp, ViewStyle} from 'react-native';
import {getErrorMessage, isRetryableError} from '../services';
import {Banner} from '../ui';

interface MutationErrorBannerProps {
  error: unknown;
  onRetry(): void;
  style?: StyleProp<ViewStyle>;
}

/** Explains a failed write, with Retry when repeating it can succeed. Renders nothing without an error. */
export function MutationErrorBanner({
  error,
  onRetry,
  style,
}: MutationErrorBannerProps) {
  if (!error) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      message={getErrorMessage(error)}
      action={
        isRetryableError(error) ? {label: 'Retry', onPress: onRetry} : undefined
      }
      style={style}
    />
  );
}
