import {CHAT_LIMITS, type Mention, type Tribe} from '@samewhere/contract';
import {
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type Ref,
} from 'react';
import type {TextInput} from 'react-native';
import {formatDuration} from '../../../formatting';
import type {PickedFile} from '../../../platform';
import {useAccountSession} from '../../../services';
import {Banner, BottomBar, Composer} from '../../../ui';
import {useChatClient} from '../contexts';
import {TYPING_SIGNAL_INTERVAL_MS} from '../list/useTypingUserIds';
import type {MessageContent} from '../sync/outboxEntry';
import {AttachButton} from './AttachButton';
import {DraftAttachments} from './DraftAttachments';
import {
  findMentionQuery,
  insertMention,
  listRemainingMentions,
  type MentionQuery,
} from './mentionQuery';
import {MentionSuggestions} from './MentionSuggestions';
import {useDraft, type Draft} from './useDraft';
import {usePostingRestriction} from './usePostingRestriction';
import {useRemainingSeconds} from './useRemainingSeconds';

export interface ComposerHandle {
  /** Adds a reply, or an unsent message that the user wants to edit, to the draft. */
  addContent(content: MessageContent): void;
}

interface ChatComposerProps {
  ref: Ref<ComposerHandle>;
  tribe: Tribe;
  onSent(): void;
}

/** The message field, or a banner that says why the viewer cannot post. The draft is kept either way. */
export function ChatComposer({ref, tribe, onSent}: ChatComposerProps) {
  const {id: tribeId} = tribe;
  const {realtime} = useAccountSession();
  const {outbox} = useChatClient();
  const inputRef = useRef<TextInput>(null);
  const nextTypingSignalAtMsRef = useRef(0);
  const [draft, setDraft] = useDraft(tribeId);
  // Counted from the end, so it stays right between a keystroke and its selection event.
  const [lengthAfterCaret, setLengthAfterCaret] = useState(0);
  // A phone can deliver a keystroke and its selection event with no render between them.
  const textLengthRef = useRef(0);
  useLayoutEffect(() => {
    textLengthRef.current = draft.text.length;
  }, [draft.text]);
  const restriction = usePostingRestriction(tribe);
  const slowModeSeconds = tribe.role === 'member' ? tribe.slowModeSeconds : 0;
  const waitSeconds = useRemainingSeconds(
    (draft.lastSentAtMs ?? 0) + slowModeSeconds * 1000,
  );
  const mentionQuery = findMentionQuery(
    draft.text,
    Math.max(0, draft.text.length - lengthAfterCaret),
  );

  const updateDraft = useCallback(
    (changes: Partial<Draft>) =>
      setDraft(current => ({...current, ...changes})),
    [setDraft],
  );
  const attachPhoto = useCallback(
    (photo?: PickedFile) => updateDraft({photo}),
    [updateDraft],
  );
  const sendContent = useCallback(
    (content: MessageContent) => {
      outbox.enqueueMessage(tribeId, content);
      updateDraft({lastSentAtMs: Date.now()});
      onSent();
    },
    [onSent, outbox, tribeId, updateDraft],
  );

  useImperativeHandle(ref, () => ({
    addContent({
      text,
      mentions = [],
      replyToId = draft.replyToId,
      photo = draft.photo,
    }) {
      updateDraft({
        text: [draft.text, text].filter(Boolean).join('\n'),
        mentions: [...mentions, ...(draft.mentions ?? [])],
        replyToId,
        photo,
      });
      inputRef.current?.focus();
    },
  }));

  function changeText(text: string) {
    textLengthRef.current = text.length;
    updateDraft({text});
    if (
      text.length > draft.text.length &&
      Date.now() >= nextTypingSignalAtMsRef.current
    ) {
      nextTypingSignalAtMsRef.current = Date.now() + TYPING_SIGNAL_INTERVAL_MS;
      // A lost typing signal needs no recovery.
      realtime.sendEvent('tribe:typing', {tribeId}).catch(() => {});
    }
  }

  function selectMention(query: MentionQuery, mention: Mention) {
    updateDraft({
      text: insertMention(draft.text, query, mention),
      mentions: [mention, ...(draft.mentions ?? [])],
    });
    inputRef.current?.focus();
  }

  function sendDraft(text: string) {
    const {photo, replyToId, mentions} = draft;
    setDraft({text: ''});
    setLengthAfterCaret(0);
    sendContent({
      text,
      photo,
      replyToId,
      mentions: listRemainingMentions(text, mentions),
    });
  }

  if (restriction) {
    return (
      <BottomBar>
        <Banner {...restriction.banner} />
      </BottomBar>
    );
  }
  return (
    <Composer
      ref={inputRef}
      placeholder="Message the tribe"
      maxLength={CHAT_LIMITS.maxTextLength}
      value={draft.text}
      onChangeText={changeText}
      onSelectionChange={({nativeEvent}) =>
        setLengthAfterCaret(
          Math.max(0, textLengthRef.current - nativeEvent.selection.end),
        )
      }
      onSend={sendDraft}
      hasAttachment={draft.photo !== undefined}
      isSendDisabled={waitSeconds > 0}
      hint={
        slowModeSeconds > 0
          ? {
              icon: waitSeconds > 0 ? 'timer-sand' : 'timer-outline',
              label: formatDuration(waitSeconds || slowModeSeconds),
            }
          : undefined
      }
      leading={
        <AttachButton onPickPhoto={attachPhoto} onCreatePoll={sendContent} />
      }
      header={
        <>
          {mentionQuery && (
            <MentionSuggestions
              tribeId={tribeId}
              search={mentionQuery.search}
              onSelect={mention => selectMention(mentionQuery, mention)}
            />
          )}
          <DraftAttachments draft={draft} onChange={updateDraft} />
        </>
      }
    />
  );
}
