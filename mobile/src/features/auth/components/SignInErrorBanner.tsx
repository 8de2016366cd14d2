import {ApiError, hasErrorCode} from '@samewhere/contract';
import {MutationErrorBanner} from '../../../queryViews';
import {getErrorMessage} from '../../../services';
import {Banner} from '../../../ui';
import {useHelpLinks} from '../../settings/useHelpLinks';

/** Explains a failed sign-in request. Renders nothing without an error. */
export function SignInErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}) {
  const {contactSupport} = useHelpLinks();
  const retryAction = {label: 'Retry', onPress: onRetry};
  if (hasErrorCode(error, 'suspended')) {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(error)}
        action={{label: 'Get help', onPress: contactSupport}}
      />
    );
  }
  if (hasErrorCode(error, 'unauthenticated')) {
    return (
      <Banner
        tone="danger"
        message="Apple couldn't confirm that sign-in."
        action={retryAction}
      />
    );
  }
  if (error instanceof ApiError && error.details.rule === 'mail_delivery') {
    return (
      <Banner
        tone="danger"
        message="We couldn't send the e-mail. Check the address, or try again in a moment."
        action={retryAction}
      />
    );
  }
  return <MutationErrorBanner error={error} onRetry={onRetry} />;
}
