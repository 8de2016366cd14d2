import type {ModerationActionType} from '@samewhere/contract';
import {formatCount, formatDuration, isolateBidi} from '../../formatting';
import type {IconName, Tone} from '../../theme';

type ActionDescription = [
  icon: IconName,
  tone: Tone,
  title: string,
  detail?: string,
];

/** Words a log entry for hosts and admins. The returned `detail` is empty when the title says it all. */
export function describeModerationAction(
  {action, detail}: {action: ModerationActionType; detail: string},
  actorName: string,
  targetName: string,
) {
  const actor = isolateBidi(actorName);
  const target = isolateBidi(targetName);
  const value = Number(detail);
  const descriptions: Record<ModerationActionType, ActionDescription> = {
    approve_event: ['check', 'success', `${actor} approved an event`],
    reject_event: ['close', 'danger', `${actor} rejected an event`],
    cancel_event: ['calendar-remove', 'danger', `${actor} cancelled an event`],
    close_tribe: ['lock-outline', 'danger', `${actor} closed the tribe`],
    clear_profile: ['eraser', 'danger', `${actor} cleared ${target}'s profile`],
    suspend_user: ['account-off', 'danger', `${actor} suspended ${target}`],
    lift_suspension: ['undo', 'success', `${actor} reinstated ${target}`],
    dismiss_reports: [
      'flag-off-outline',
      'neutral',
      `${actor} dismissed reports about ${target}`,
    ],
    approve_message: [
      'check',
      'success',
      `${actor} approved a message from ${target}`,
    ],
    hide_message: [
      'eye-off-outline',
      'warning',
      `Reports hid a message from ${target}`,
    ],
    remove_message: [
      'trash-can-outline',
      'danger',
      `${actor} removed a message from ${target}`,
    ],
    purge_messages: [
      'broom',
      'danger',
      `${actor} removed ${formatCount(value, 'recent message')} from ${target}`,
      '',
    ],
    pin_message: ['pin-outline', 'accent', `${actor} pinned a message`],
    unpin_message: ['pin-off', 'neutral', `${actor} unpinned a message`],
    ban_member: ['account-cancel', 'danger', `${actor} banned ${target}`],
    lift_ban: ['account-check', 'success', `${actor} unbanned ${target}`],
    time_out_member: ['timer', 'warning', `${actor} timed out ${target}`],
    end_timeout: ['timer-off', 'success', `${actor} ended ${target}'s timeout`],
    promote_member: ['shield', 'accent', `${actor} made ${target} a moderator`],
    demote_member: [
      'shield-off',
      'neutral',
      `${actor} removed ${target} as a moderator`,
    ],
    transfer_ownership: ['shield-star', 'warning', `${target} became the host`],
    reset_invite: ['link-variant', 'neutral', `${actor} reset the invite link`],
    set_slow_mode: [
      'timer-sand',
      'accent',
      value > 0
        ? `${actor} set slow mode to ${formatDuration(value)}`
        : `${actor} turned off slow mode`,
      '',
    ],
    set_moderators_only: [
      'bullhorn-outline',
      'accent',
      `${actor} turned ${detail} moderators-only posting`,
      '',
    ],
    set_blocked_words: [
      'text-box-remove-outline',
      'accent',
      `${actor} changed the blocked words`,
      `${formatCount(value, 'word')} on the list`,
    ],
  };
  const [icon, tone, title, shownDetail = detail] = descriptions[action];
  return {icon, tone, title, detail: shownDetail};
}
