import {
  DEFAULT_SUSPENSION_REASONS,
  type ReportGroup,
  type ReportResolution,
} from '@samewhere/contract';
import {DELETED_USER_NAME} from '../../formatting';
import {MutationSheet} from '../../queryViews';
import {useSheetTarget, type ButtonProps} from '../../ui';
import {SuspendSheet} from './components/SuspendSheet';
import {TARGET_WORDING} from './reportText';
import {useAdminDecision, type AdminDecision} from './useAdminDecision';

function createDecision(
  report: ReportGroup,
  body: ReportResolution,
): AdminDecision {
  return {
    key: `${report.id}:${body.action}`,
    sendRequest: apiClient =>
      apiClient.resolveReport({params: {reportId: report.id}, body}),
    successMessage: {
      dismiss:
        report.contentStatus === 'hidden'
          ? 'Dismissed. The message is visible again.'
          : 'Report dismissed',
      remove_content: TARGET_WORDING[report.targetType].removal.successMessage,
      suspend_user: 'Account suspended',
    }[body.action],
  };
}

/** The three decisions on a report. Render `sheets` at screen level, since a decided report's card unmounts. */
export function useReportActions(onDecided?: () => void) {
  const {submitDecision, getButtonProps, hasSubmitted} =
    useAdminDecision(onDecided);
  const removal = useSheetTarget<ReportGroup>();
  const suspension = useSheetTarget<ReportGroup>();

  function listActions(report: ReportGroup) {
    const actions: ButtonProps[] = [
      {
        label: 'Dismiss',
        variant: 'secondary',
        ...getButtonProps(createDecision(report, {action: 'dismiss'})),
      },
      {
        label: 'Remove',
        'aria-label': 'Remove content',
        variant: 'destructive',
        onPress: () => removal.openSheet(report),
      },
    ];
    if (report.canSuspend) {
      actions.push({
        label: 'Suspend',
        'aria-label': 'Suspend user',
        variant: 'destructive',
        onPress: () => suspension.openSheet(report),
      });
    }
    return actions;
  }

  function renderRemovalSheet(report: ReportGroup) {
    const {label, consequence} = TARGET_WORDING[report.targetType].removal;
    return (
      <MutationSheet
        cancelLabel="Not now"
        {...removal.sheetProps}
        title="Remove content?"
        message={consequence}
        confirmLabel={label}
        destructive
        onConfirm={() =>
          submitDecision(createDecision(report, {action: 'remove_content'}))
        }
      />
    );
  }

  function renderSuspendSheet(report: ReportGroup) {
    const {id, targetType, targetUser, reason} = report;
    return (
      <SuspendSheet
        key={id}
        {...suspension.sheetProps}
        displayName={targetUser?.displayName ?? DELETED_USER_NAME}
        initialReason={DEFAULT_SUSPENSION_REASONS[reason]}
        removalLabel={
          targetType === 'tribe_message'
            ? undefined
            : TARGET_WORDING[targetType].removal.label
        }
        onSuspend={options =>
          submitDecision(
            createDecision(report, {action: 'suspend_user', ...options}),
          )
        }
      />
    );
  }

  const sheets = (
    <>
      {removal.target && renderRemovalSheet(removal.target)}
      {suspension.target && renderSuspendSheet(suspension.target)}
    </>
  );
  return {listActions, sheets, hasSubmitted};
}
