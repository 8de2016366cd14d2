import {useState} from 'react';
import type {StackScreenProps} from '../../navigation/types';
import {MutationErrorBanner} from '../../queryViews';
import {useOwnProfile} from '../../services';
import {Button, FormScreen, NavigationBar, Text} from '../../ui';
import {CitySearch} from '../cities';
import {useUpdateProfileSettingsMutation} from './queries';

export function ChangeCityScreen({navigation}: StackScreenProps<'ChangeCity'>) {
  const profile = useOwnProfile();
  const [city, setCity] = useState(profile.city);
  const settingsUpdate = useUpdateProfileSettingsMutation();
  const isUnchanged = city.id === profile.cityId;
  const saveCity = () =>
    settingsUpdate.mutate(
      {cityId: city.id},
      {onSuccess: () => navigation.goBack()},
    );

  return (
    <FormScreen
      header={<NavigationBar title="Change city" onBack={navigation.goBack} />}
      footer={
        <>
          <MutationErrorBanner
            error={settingsUpdate.error}
            onRetry={saveCity}
          />
          <Button
            label={`${isUnchanged ? 'Stay in' : 'Switch to'} ${city.name}`}
            busy={settingsUpdate.isPending || settingsUpdate.isSuccess}
            onPress={isUnchanged ? navigation.goBack : saveCity}
          />
        </>
      }>
      <Text color="textSecondary">
        Events and Explore follow your city. Your tribes and messages stay as
        they are.
      </Text>
      <CitySearch selectedCity={city} onSelect={setCity} />
    </FormScreen>
  );
}
