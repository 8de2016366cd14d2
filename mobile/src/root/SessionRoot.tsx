import {signedOutScreens, suspendedScreens} from '../features/auth/screens';
import {usePendingLink} from '../navigation/usePendingLink';
import {useSessionState} from '../services';
import {AccountProvider} from '../services/AccountProvider';
import {AccountRoot} from './AccountRoot';
import {LaunchScreen} from './LaunchScreen';
import {StackNavigator} from './StackNavigator';

/** Chooses between the signed-out, suspended and signed-in screens. */
export function SessionRoot() {
  const {isRestored, account, refusal} = useSessionState();
  const pendingLink = usePendingLink();

  if (!isRestored) {
    return <LaunchScreen />;
  }
  if (!account) {
    return <StackNavigator key="signedOut" screens={signedOutScreens} />;
  }
  if (refusal) {
    return <StackNavigator key="suspended" screens={suspendedScreens} />;
  }
  return (
    <AccountProvider key={account.userId} account={account}>
      <AccountRoot pendingLink={pendingLink} />
    </AccountProvider>
  );
}
