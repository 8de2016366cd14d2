import {profileInputSchema} from '@samewhere/contract';
import {useRef, useState} from 'react';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useDiscardGuard, useSchemaForm} from '../../forms';
import type {StackScreenProps} from '../../navigation/types';
import {MutationErrorBanner} from '../../queryViews';
import {useOwnProfile} from '../../services';
import {
  Button,
  FormField,
  FormScreen,
  GroupedCard,
  ListRow,
  NavigationBar,
  useToast,
} from '../../ui';
import {createAssetDraft, useProfileMedia} from '../media';
import {BioField, formatBirthDate, NameField} from './components/ProfileFields';
import {useSaveProfileMutation} from './queries';

const textFieldsSchema = profileInputSchema.pick({
  displayName: true,
  bio: true,
});

export function EditProfileScreen({
  navigation,
}: StackScreenProps<'EditProfile'>) {
  const {
    displayName,
    bio,
    photos,
    video,
    birthDate,
    cityId,
    modes,
    activeMode,
  } = useOwnProfile();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const {showToast} = useToast();
  const profileSave = useSaveProfileMutation();
  const [initialDrafts] = useState({
    photos: photos.map(createAssetDraft),
    videos: video ? [createAssetDraft(video)] : [],
  });
  const media = useProfileMedia(initialDrafts, video?.url);
  const form = useSchemaForm({
    schema: textFieldsSchema,
    initialValues: {displayName, bio},
    messages: {displayName: 'Enter your name.'},
    async onSubmit(values): Promise<void> {
      await profileSave.mutateAsync({
        ...values,
        ...media.input,
        birthDate,
        cityId,
        modes,
        activeMode,
      });
      showToast('Profile saved');
      guard.leaveScreen();
    },
  });
  const guard = useDiscardGuard(
    form.isDirty ||
      JSON.stringify(media.drafts) !== JSON.stringify(initialDrafts),
  );

  function saveProfile() {
    if (!form.validateFields(['displayName', 'bio'])) {
      scrollRef.current?.scrollTo({y: 0});
    } else if (media.validateUploads()) {
      form.submitForm();
    }
  }

  return (
    <FormScreen
      scrollRef={scrollRef}
      header={<NavigationBar title="Edit profile" onBack={navigation.goBack} />}
      footer={
        <>
          {media.incompleteBanner}
          <MutationErrorBanner error={form.submitError} onRetry={saveProfile} />
          <Button
            label="Save profile"
            busy={form.isSubmitting}
            onPress={saveProfile}
          />
        </>
      }>
      <NameField {...form.getTextFieldProps('displayName')} />
      <BioField {...form.getTextFieldProps('bio')} />
      <FormField label="Photos and video" optional hint="Hold to reorder">
        {media.fields}
      </FormField>
      <GroupedCard>
        <ListRow
          icon="cake-variant-outline"
          title={formatBirthDate(birthDate)}
          subtitle="Your birth date can't be changed. People only see your age."
        />
      </GroupedCard>
      {guard.discardSheet}
    </FormScreen>
  );
}
