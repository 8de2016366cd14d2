import {useAppNavigation} from '../../../navigation/types';
import {MutationErrorBanner} from '../../../queryViews';
import {useOwnProfile} from '../../../services';
import {MODE_DESCRIPTORS, ModeAccent} from '../../../theme';
import {Banner, GroupedCard, ListRow, SwitchRow} from '../../../ui';
import {useUpdateProfileSettingsMutation} from '../queries';

export function DiscoverySettings() {
  const navigation = useAppNavigation();
  const {city, modes} = useOwnProfile();
  const {
    mutate: updateSettings,
    error,
    variables = {},
  } = useUpdateProfileSettingsMutation();
  return (
    <>
      <GroupedCard>
        <ListRow
          icon="map-marker-outline"
          title="City"
          value={city.name}
          hasChevron
          onPress={() => navigation.navigate('ChangeCity')}
        />
        <SwitchRow
          icon={MODE_DESCRIPTORS.social.icon}
          tone="social"
          title="Social mode"
          value={modes.social}
          onValueChange={social => updateSettings({modes: {social}})}
        />
        <ModeAccent mode="romantic">
          <SwitchRow
            icon={MODE_DESCRIPTORS.romantic.icon}
            tone="romantic"
            title="Romantic mode"
            subtitle="Seen only by others who opt in"
            value={modes.romantic}
            onValueChange={romantic => updateSettings({modes: {romantic}})}
          />
        </ModeAccent>
        {modes.romantic && (
          <ListRow
            icon="tune-variant"
            tone="romantic"
            title="Romantic preferences"
            hasChevron
            onPress={() => navigation.navigate('RomanticPreferences')}
          />
        )}
      </GroupedCard>
      <MutationErrorBanner
        error={error}
        onRetry={() => updateSettings(variables)}
      />
      {!modes.social && !modes.romantic && (
        <Banner
          tone="neutral"
          icon="eye-off-outline"
          title="You're hidden from Explore."
          message="You still show in Who's going and in your tribes."
        />
      )}
    </>
  );
}
