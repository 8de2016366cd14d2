import {
  hasErrorCode,
  TRIBE_LIMITS,
  tribeInputSchema,
  tribeVisibilitySchema,
  type EventSummary,
  type Tribe,
} from '@samewhere/contract';
import {useRef, useState} from 'react';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import {useDiscardGuard, useSchemaForm} from '../../../forms';
import {useAppNavigation} from '../../../navigation/types';
import {MutationErrorBanner} from '../../../queryViews';
import {
  Banner,
  Button,
  FormField,
  FormScreen,
  NavigationBar,
  OptionCard,
  RadioGroup,
  TextField,
  useToast,
} from '../../../ui';
import {
  CoverField,
  createAssetDraft,
  getIncompleteUploadMessage,
  useMediaUploads,
} from '../../media';
import {useSaveTribeMutation} from '../queries';
import {VISIBILITY_DESCRIPTORS} from '../tribeText';
import {useShareInvite} from '../useShareInvite';
import {LinkedEventField} from './LinkedEventField';

const VISIBILITY_HINTS = {
  open: 'Anyone can find it in Discover',
  invite: 'Only people with your link',
};

/** Creates a tribe, or edits `tribe`. */
export function TribeForm({
  tribe,
  initialEvent,
}: {
  tribe?: Tribe;
  initialEvent: EventSummary | null;
}) {
  const navigation = useAppNavigation();
  const {showToast} = useToast();
  const shareInvite = useShareInvite();
  const mutation = useSaveTribeMutation(tribe?.id);
  const cover = useMediaUploads(
    tribe?.cover ? [createAssetDraft(tribe.cover)] : [],
  );
  const [coverId] = cover.uploadIds;
  const uploadMessage = getIncompleteUploadMessage(cover);
  const [isUploadMessageVisible, setIsUploadMessageVisible] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [event, setEvent] = useState(initialEvent);

  const form = useSchemaForm({
    schema: tribeInputSchema,
    initialValues: {
      name: tribe?.name ?? '',
      description: tribe?.description ?? '',
      eventId: tribe?.eventId ?? initialEvent?.id ?? null,
      visibility: tribe?.visibility ?? 'open',
    },
    messages: {name: 'Give your tribe a name.'},
    async onSubmit(values) {
      setIsUploadMessageVisible(uploadMessage !== null);
      if (uploadMessage === null) {
        finishForm(
          await mutation.mutateAsync({...values, coverId: coverId ?? null}),
        );
      }
    },
  });
  const {discardSheet, leaveScreen} = useDiscardGuard(
    form.isDirty || uploadMessage !== null || coverId !== tribe?.cover?.id,
  );

  function finishForm(savedTribe: Tribe): void {
    if (tribe) {
      showToast('Changes saved');
      leaveScreen();
    } else {
      showToast('Tribe created', {
        action: {
          label: 'Invite people',
          onPress: () => shareInvite(savedTribe),
        },
      });
      leaveScreen(() =>
        navigation.replace('TribeChat', {tribeId: savedTribe.id}),
      );
    }
  }

  function selectEvent(nextEvent: EventSummary | null) {
    setEvent(nextEvent);
    form.setValue('eventId', nextEvent?.id ?? null);
  }

  function submitForm() {
    if (!form.validateFields(['name', 'description'])) {
      scrollRef.current?.scrollTo({y: 0});
    }
    form.submitForm();
  }

  const footer = (
    <>
      {isUploadMessageVisible && uploadMessage ? (
        <Banner tone="warning" message={uploadMessage} />
      ) : null}
      {hasErrorCode(form.submitError, 'limit_reached') ? (
        <Banner
          tone="danger"
          message={`You can host up to ${TRIBE_LIMITS.maxOwnedTribeCount} tribes. Close or leave one first.`}
        />
      ) : (
        <MutationErrorBanner error={form.submitError} onRetry={submitForm} />
      )}
      <Button
        label={tribe ? 'Save changes' : 'Create tribe'}
        busy={form.isSubmitting}
        onPress={submitForm}
      />
    </>
  );
  return (
    <FormScreen
      header={
        <NavigationBar
          title={tribe ? 'Edit tribe' : 'Create tribe'}
          backIcon="close"
          onBack={navigation.goBack}
        />
      }
      footer={footer}
      scrollRef={scrollRef}>
      <TextField
        {...form.getTextFieldProps('name')}
        label="Tribe name"
        placeholder="Sunday Sketchers"
        autoCapitalize="words"
        maxLength={TRIBE_LIMITS.maxNameLength}
      />
      <TextField
        {...form.getTextFieldProps('description')}
        label="Description"
        optional
        placeholder="Who is it for, and what do you do together?"
        multiline
        maxLength={TRIBE_LIMITS.maxDescriptionLength}
      />
      <FormField label="Who can join">
        <RadioGroup label="Who can join">
          {tribeVisibilitySchema.options.map(visibility => (
            <OptionCard
              key={visibility}
              icon={VISIBILITY_DESCRIPTORS[visibility].icon}
              title={VISIBILITY_DESCRIPTORS[visibility].label}
              subtitle={VISIBILITY_HINTS[visibility]}
              selected={form.values.visibility === visibility}
              onPress={() => form.setValue('visibility', visibility)}
            />
          ))}
        </RadioGroup>
      </FormField>
      {tribe?.visibility === 'open' && form.values.visibility === 'invite' && (
        <Banner message="You'll get a new invite link, and the old one will stop working." />
      )}
      <LinkedEventField
        selectedEvent={event}
        onSelect={selectEvent}
        error={
          form.refusedField === 'eventId'
            ? "That event isn't available any more."
            : undefined
        }
      />
      <CoverField uploads={cover} />
      {discardSheet}
    </FormScreen>
  );
}
