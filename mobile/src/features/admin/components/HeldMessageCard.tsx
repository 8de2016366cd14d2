import type {EscalatedMessage} from '@samewhere/contract';
import {
  DELETED_USER_NAME,
  formatRelativeTime,
  isolateBidi,
  stripBidiControls,
} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {ReviewCard, type ButtonProps} from '../../../ui';
import {HOLD_REASON_TAGS} from '../../moderation/moderationText';
import {EvidenceImages} from './EvidenceImages';
import {OriginLine} from './OriginLine';

export function HeldMessageCard({
  message,
  actions,
}: {
  message: EscalatedMessage;
  actions: ButtonProps[];
}) {
  const navigation = useAppNavigation();
  const {author, image, tribeId, tribeName, isSmallGroup} = message;
  return (
    <ReviewCard
      author={author}
      title={stripBidiControls(author?.displayName ?? DELETED_USER_NAME)}
      subtitle={`Held ${formatRelativeTime(message.createdAt)}`}
      reason={HOLD_REASON_TAGS[message.holdReason]}
      quote={message.text}
      actions={actions}>
      <EvidenceImages key={message.id} images={image ? [image] : []} />
      <OriginLine
        text={`In ${isSmallGroup ? 'a small group of ' : ''}${isolateBidi(tribeName)}`}
        action={{
          label: 'Open chat',
          onPress: () => navigation.navigate('TribeChat', {tribeId}),
        }}
      />
    </ReviewCard>
  );
}
