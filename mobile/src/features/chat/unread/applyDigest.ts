import {
  CHAT_LIMITS,
  type TribeDigest,
  type TribeListItem,
} from '@samewhere/contract';

export type LiveTribeItem = TribeListItem & {
  /** The revision of the digest that supplied `lastMessage`. `revision` stays that of the fetch. */
  previewRevision?: number;
};

/** Applies the part of `digest` that the fetch of `item` did not include. Digests may arrive in any order. */
export function applyDigest(
  item: LiveTribeItem,
  digest: TribeDigest,
): LiveTribeItem {
  const {maxUnreadCount} = CHAT_LIMITS;
  const countDelta = [
    ...digest.newSequences.map(sequence => ({
      sequence,
      revision: sequence,
      delta: 1,
    })),
    ...digest.statusChanges,
  ]
    .filter(
      ({sequence, revision}) =>
        revision > item.revision && sequence > item.lastReadSequence,
    )
    .reduce((sum, {delta}) => sum + delta, 0);
  const hasNewerPreview =
    digest.revision > (item.previewRevision ?? item.revision);
  return {
    ...item,
    // At the cap the true count is unknown, so a removal cannot lower it.
    unreadCount:
      item.unreadCount >= maxUnreadCount
        ? maxUnreadCount
        : Math.min(maxUnreadCount, Math.max(0, item.unreadCount + countDelta)),
    ...(hasNewerPreview && {
      lastMessage: digest.lastMessage,
      previewRevision: digest.revision,
    }),
  };
}
