import {getErrorMessage, useSessionState} from '../../../services';
import {Banner} from '../../../ui';

/** Says why the last session ended, unless the user signed out. */
export function SessionEndBanner() {
  const {refusal} = useSessionState();
  if (refusal?.details.rule === 'account_deleted') {
    return <Banner tone="success" message="Your account was deleted." />;
  }
  return (
    refusal && (
      <Banner tone="warning" icon="logout" message={getErrorMessage(refusal)} />
    )
  );
}
