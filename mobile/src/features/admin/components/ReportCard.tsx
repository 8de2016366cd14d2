import type {ReportGroup} from '@samewhere/contract';
import {
  appendDetail,
  formatRelativeTime,
  isolateBidi,
} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {ReviewCard, type ButtonProps} from '../../../ui';
import {REPORT_REASONS} from '../../safety/reportReasons';
import {getReportTitle, summarizeReport, TARGET_WORDING} from '../reportText';
import {EvidenceImages} from './EvidenceImages';
import {OriginLine} from './OriginLine';

/** When the first report was made, and the tribe or the responsible person that the title does not name. */
function describeOrigin({
  targetType,
  targetUser,
  content,
  createdAt,
}: ReportGroup) {
  const time = formatRelativeTime(createdAt);
  if (targetType === 'tribe_message') {
    return appendDetail(`In ${isolateBidi(content.title)}`, time);
  }
  return targetUser && targetType !== 'user'
    ? appendDetail(
        `${TARGET_WORDING[targetType].userRole}: ${isolateBidi(targetUser.displayName)}`,
        time,
      )
    : `Reported ${time}`;
}

export function ReportCard({
  report,
  actions,
}: {
  report: ReportGroup;
  actions: ButtonProps[];
}) {
  const navigation = useAppNavigation();
  const openDetails = () =>
    navigation.navigate('AdminReport', {reportId: report.id});
  return (
    <ReviewCard
      author={report.targetUser}
      title={getReportTitle(report)}
      {...summarizeReport(report)}
      reason={{label: REPORT_REASONS[report.reason].label}}
      actions={actions}
      onPressAuthor={openDetails}>
      {report.targetType === 'tribe_message' && (
        <EvidenceImages key={report.id} images={report.content.images} />
      )}
      <OriginLine
        text={describeOrigin(report)}
        action={{label: 'Details', onPress: openDetails}}
      />
    </ReviewCard>
  );
}
