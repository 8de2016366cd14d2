import {StackActions} from '@react-navigation/native';
import type {ReportDetail} from '@samewhere/contract';
import {ScrollView, StyleSheet} from 'react-native';
import {formatCount} from '../../formatting';
import {
  useAppNavigation,
  type ScreenTarget,
  type StackScreenProps,
} from '../../navigation/types';
import {getDisplayableData, OfflineBanner, QueryView} from '../../queryViews';
import {spacing} from '../../theme';
import {
  Banner,
  BottomBar,
  Button,
  ButtonRow,
  CardSkeleton,
  NavigationBar,
  Screen,
  SectionHeader,
} from '../../ui';
import {ReportedContentCard} from './components/ReportedContentCard';
import {ReporterList} from './components/ReporterList';
import {UserRecordCard} from './components/UserRecordCard';
import {useReportQuery} from './queries';
import {TARGET_WORDING} from './reportText';
import {useReportActions} from './useReportActions';

const NOTICE_BY_CONTENT_STATUS = {
  visible: null,
  hidden: {
    tone: 'warning',
    icon: 'eye-off-outline',
    title: 'Auto-hidden.',
    message: 'Dismiss brings it back for good.',
  },
  removed: {
    tone: 'neutral',
    icon: 'archive-outline',
    title: 'No longer live.',
    message: 'This is the copy made for the report.',
  },
} as const;

function getLiveTarget({
  targetType,
  targetId,
  tribeId,
}: ReportDetail): ScreenTarget {
  switch (targetType) {
    case 'user':
      return {name: 'Profile', params: {userId: targetId}};
    case 'event':
      return {name: 'EventDetail', params: {eventId: targetId}};
    default:
      return {name: 'TribeChat', params: {tribeId: tribeId ?? targetId}};
  }
}

function ReportSections({report}: {report: ReportDetail}) {
  const navigation = useAppNavigation();
  const {targetType, targetUser, userRecord} = report;
  const {openLabel, userRole} = TARGET_WORDING[targetType];
  const notice = NOTICE_BY_CONTENT_STATUS[report.contentStatus];
  const {name, params} = getLiveTarget(report);
  const openAction = {
    label: openLabel,
    onPress: () => navigation.dispatch(StackActions.push(name, params)),
  };
  return (
    <>
      {notice && <Banner {...notice} style={styles.spaced} />}
      <SectionHeader
        title={targetType === 'tribe_message' ? 'In context' : 'As reported'}
        action={targetType === 'user' && !targetUser ? undefined : openAction}
      />
      <ReportedContentCard report={report} />
      <SectionHeader
        title={formatCount(report.reportCount, 'report')}
        hint="Seen only by admins"
        style={styles.spaced}
      />
      <ReporterList reports={report.reports} />
      {targetUser && userRecord && (
        <>
          <SectionHeader
            title={`${userRole} and earlier record`}
            style={styles.spaced}
          />
          <UserRecordCard user={targetUser} record={userRecord} />
        </>
      )}
    </>
  );
}

export function AdminReportScreen({
  navigation,
  route,
}: StackScreenProps<'AdminReport'>) {
  const {listActions, sheets, hasSubmitted} = useReportActions(() => {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });
  // After this admin's own decision, a refetch would answer that someone else has reviewed the report.
  const query = useReportQuery(route.params.reportId, {enabled: !hasSubmitted});
  const report = getDisplayableData(query);

  return (
    <Screen>
      <NavigationBar
        title={
          report ? `${TARGET_WORDING[report.targetType].noun} report` : 'Report'
        }
        subtitle={report?.content.title}
        onBack={navigation.goBack}
      />
      <ScrollView contentContainerStyle={styles.content}>
        {report && <OfflineBanner query={query} />}
        <QueryView query={query} skeleton={<CardSkeleton />}>
          {detail => <ReportSections report={detail} />}
        </QueryView>
      </ScrollView>
      {report && (
        <BottomBar>
          <ButtonRow>
            {listActions(report).map(action => (
              <Button key={action.label} small {...action} />
            ))}
          </ButtonRow>
        </BottomBar>
      )}
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.screenGutter,
    paddingBottom: spacing.screenGutter,
  },
  spaced: {marginTop: 6},
});
