import type {
  MessageContent,
  SharedEvent,
  UserSummary,
} from '@samewhere/contract';
import {useState} from 'react';
import {formatEventTitleAndStart, isolateBidi} from '../../../formatting';
import {
  BottomSheet,
  Button,
  IconLabel,
  Row,
  SegmentedControl,
  Stack,
  Text,
  useIsLargeFontScale,
  type SheetProps,
} from '../../../ui';
import {useOpenerDraft} from '../openers/useOpenerDraft';
import {PlanFields} from '../plans/PlanFields';
import {usePlanForm} from '../plans/usePlanForm';
import {createProposal} from '../plans/planContent';
import {IntentAdvice} from './IntentAdvice';
import {OpenerPicker} from './OpenerPicker';
import {PairAvatars} from './PairAvatars';

const FORMAT_OPTIONS = [
  {value: 'opener', label: 'Say hi', icon: 'chat-outline'},
  {value: 'plan', label: 'Propose a plan', icon: 'calendar-clock'},
] as const;

interface ConnectSheetProps extends SheetProps {
  person: UserSummary;
  sharedEvent: SharedEvent;
  /** `content` is null for "Connect without a message". */
  onSubmit(content: MessageContent | null): void;
}

/** Composes the first message of a Social request. Render it with `key={person.userId}`. */
export function ConnectSheet({
  person,
  sharedEvent,
  onSubmit,
  ...sheetProps
}: ConnectSheetProps) {
  const [format, setFormat] = useState<'opener' | 'plan'>('opener');
  const draft = useOpenerDraft('social', sharedEvent);
  const planForm = usePlanForm(sharedEvent, plan =>
    submitContent(createProposal(plan)),
  );
  const isLargeFontScale = useIsLargeFontScale();
  const canProposePlan = [
    sharedEvent.viewerIntent,
    sharedEvent.intent,
  ].includes('activity_partners');

  function submitContent(content: MessageContent | null) {
    // The buttons stay pressable during the closing animation.
    if (sheetProps.visible) {
      onSubmit(content);
    }
  }

  return (
    <BottomSheet
      {...sheetProps}
      label={`Connect with ${person.displayName}`}
      footer={
        <Stack gap={2}>
          {format === 'plan' ? (
            <Button
              label="Connect and send plan"
              icon="send"
              onPress={planForm.submitForm}
            />
          ) : (
            <Button
              label="Connect and send"
              icon="send"
              disabled={!draft.content}
              onPress={() => submitContent(draft.content)}
            />
          )}
          <Button
            label="Connect without a message"
            variant="text"
            small
            onPress={() => submitContent(null)}
          />
          <Row justify="center">
            <IconLabel icon="lock-outline">End-to-end encrypted</IconLabel>
          </Row>
        </Stack>
      }>
      <Row gap={10}>
        {!isLargeFontScale && (
          <PairAvatars
            person={person}
            size={48}
            ringColor="backgroundElevated"
          />
        )}
        <Stack flex={1}>
          <Text
            role="heading"
            variant="title2"
            numberOfLines={
              2
            }>{`Say hi to ${isolateBidi(person.displayName)}`}</Text>
          <Text variant="footnote" color="textSecondary" numberOfLines={2}>
            {formatEventTitleAndStart(sharedEvent)}
          </Text>
        </Stack>
      </Row>
      <IntentAdvice
        displayName={person.displayName}
        sharedEvent={sharedEvent}
      />
      {canProposePlan && (
        <SegmentedControl
          label="First message"
          role="tablist"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
      )}
      {format === 'plan' ? (
        <PlanFields form={planForm} sharedEvent={sharedEvent} />
      ) : (
        <OpenerPicker draft={draft} />
      )}
    </BottomSheet>
  );
}
