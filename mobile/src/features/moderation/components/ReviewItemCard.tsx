import type {ImageAsset, ReviewDecision, ReviewItem} from '@samewhere/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useRunWithRetry} from '../../../queryViews';
import {radii} from '../../../theme';
import {
  IconLabel,
  ImageViewer,
  PressableScale,
  RemoteImage,
  ReviewCard,
  useToast,
  type ButtonProps,
} from '../../../ui';
import {REPORT_REASONS} from '../../safety/reportReasons';
import {
  describeReviewItem,
  getModeratedUserName,
  getVisibleUser,
  HOLD_REASON_TAGS,
} from '../moderationText';
import {useReviewMessageMutation} from '../queries';

export interface ReviewItemCardProps {
  tribeId: string;
  item: ReviewItem;
  onOpenAuthorSheet(item: ReviewItem, sheetName: 'menu' | 'timeout'): void;
}

const DECISIONS = {
  keep: {label: 'Keep', variant: 'secondary', result: 'Message kept'},
  approve: {label: 'Approve', variant: 'tonal', result: 'Message approved'},
  remove: {label: 'Remove', variant: 'destructive', result: 'Message removed'},
} as const;

function ReviewImage({image}: {image: ImageAsset}) {
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  return (
    <>
      <PressableScale
        aria-label="View photo"
        onPress={() => setIsViewerVisible(true)}>
        <RemoteImage image={image} style={styles.image} />
      </PressableScale>
      <ImageViewer
        visible={isViewerVisible}
        images={[image]}
        onClose={() => setIsViewerVisible(false)}
      />
    </>
  );
}

/** Give it `key={item.messageId}`, so that a recycled cell does not inherit a decision in progress. */
export function ReviewItemCard({
  tribeId,
  item,
  onOpenAuthorSheet,
}: ReviewItemCardProps) {
  const {author, holdReason} = item;
  const mutation = useReviewMessageMutation(tribeId, item.messageId);
  const {showToast} = useToast();
  const runWithRetry = useRunWithRetry();

  function submitDecision(decision: ReviewDecision) {
    runWithRetry(async () => {
      await mutation.mutateAsync(decision);
      showToast(DECISIONS[decision].result);
    });
  }

  function buildDecisionAction(decision: ReviewDecision): ButtonProps {
    const {label, variant} = DECISIONS[decision];
    const busy = mutation.isPending && mutation.variables === decision;
    return {
      label,
      variant,
      busy,
      disabled: mutation.isPending && !busy,
      onPress: () => submitDecision(decision),
    };
  }

  const canTimeOut =
    !holdReason &&
    author.status !== 'deleted' &&
    item.authorRestriction === null;
  const hasAuthorMenu =
    author.status === 'visible' ||
    (author.status === 'hidden' && item.authorRestriction !== 'ban');
  return (
    <ReviewCard
      author={getVisibleUser(author)}
      title={getModeratedUserName(author)}
      subtitle={describeReviewItem(item)}
      reason={
        holdReason
          ? HOLD_REASON_TAGS[holdReason]
          : {label: REPORT_REASONS[item.reportReason ?? 'other'].label}
      }
      quote={item.text}
      onPressAuthor={
        hasAuthorMenu ? () => onOpenAuthorSheet(item, 'menu') : undefined
      }
      actions={[
        buildDecisionAction(holdReason ? 'approve' : 'keep'),
        ...(canTimeOut
          ? [
              {
                label: 'Time out',
                onPress: () => onOpenAuthorSheet(item, 'timeout'),
              },
            ]
          : []),
        buildDecisionAction('remove'),
      ]}>
      {item.pollOptions.map((option, index) => (
        <IconLabel
          key={index}
          icon="radiobox-blank"
          variant="footnote"
          color="textSecondary">
          {option}
        </IconLabel>
      ))}
      {item.image && <ReviewImage image={item.image} />}
      {item.isAutoHidden && (
        <IconLabel icon="eye-off-outline" color="warningText">
          Hidden from the chat until you decide
        </IconLabel>
      )}
    </ReviewCard>
  );
}

const styles = StyleSheet.create({
  image: {height: 160, borderRadius: radii.medium},
});
