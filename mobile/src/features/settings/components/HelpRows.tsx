import {useAppNavigation} from '../../../navigation/types';
import {GroupedCard, Icon, ListRow, type ListRowProps} from '../../../ui';
import {useHelpLinks} from '../useHelpLinks';

/** A row that leaves the app. */
export function ExternalLinkRow(props: ListRowProps) {
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-in-new" size={16} color="textTertiary" />}
      {...props}
    />
  );
}

export function SupportRow() {
  const {supportEmail, contactSupport} = useHelpLinks();
  return (
    <ExternalLinkRow
      icon="lifebuoy"
      title="Contact support"
      subtitle={supportEmail}
      onPress={contactSupport}
    />
  );
}

export function TermsRow() {
  const {openPage} = useHelpLinks();
  return (
    <ExternalLinkRow
      icon="file-document-outline"
      title="Terms and community rules"
      onPress={() => openPage('terms')}
    />
  );
}

export function HelpRows() {
  const navigation = useAppNavigation();
  const {openPage} = useHelpLinks();
  return (
    <GroupedCard>
      <SupportRow />
      <TermsRow />
      <ExternalLinkRow
        icon="shield-lock-outline"
        title="Privacy policy"
        onPress={() => openPage('privacy')}
      />
      <ExternalLinkRow
        icon="shield-account-outline"
        title="Child safety"
        onPress={() => openPage('childSafety')}
      />
      <ListRow
        icon="information-outline"
        title="Credits"
        hasChevron
        onPress={() => navigation.navigate('Credits')}
      />
    </GroupedCard>
  );
}
