import type {EventSummary} from '@samewhere/contract';
import type {ComponentProps, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {formatEventStart, isolateBidi} from '../../../formatting';
import {useOwnProfile} from '../../../services';
import {INTENT_DESCRIPTORS, spacing} from '../../../theme';
import {BottomBar, IconLabel, Text, TitleBlock} from '../../../ui';
import {formatGroupSubject, GROUP_SIZE_RANGE} from '../groupText';
import {GroupRing} from './GroupRing';

interface GroupLayoutProps {
  title: string;
  event: EventSummary;
  otherMembers: ComponentProps<typeof GroupRing>['members'];
  openSpotCount?: number;
  actions: ReactNode;
  children: ReactNode;
}

/** The frame that every state of the Small group screen shares. */
export function GroupLayout({
  title,
  event,
  otherMembers,
  openSpotCount,
  actions,
  children,
}: GroupLayoutProps) {
  const viewer = useOwnProfile();
  const subtitle = (
    <>
      {`${formatGroupSubject(otherMembers.length)} chose `}
      <Text weight="700" color="group">
        {INTENT_DESCRIPTORS.group.label}
      </Text>
      {' for\n'}
      <Text weight="700" color="textPrimary">
        {isolateBidi(event.title)}
      </Text>
      {`, ${formatEventStart(event)}.`}
    </>
  );
  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <GroupRing
          event={event}
          members={[viewer, ...otherMembers]}
          openSpotCount={openSpotCount}
        />
        <TitleBlock title={title} subtitle={subtitle} align="center" />
        {children}
        <IconLabel icon="lock-outline" style={styles.privacyNote}>
          {`A private tribe for ${GROUP_SIZE_RANGE} people`}
        </IconLabel>
      </ScrollView>
      <BottomBar variant="plain" style={styles.actions}>
        {actions}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingBottom: 10,
    paddingHorizontal: spacing.screenGutter,
    gap: 10,
  },
  actions: {gap: 2, paddingTop: 2},
  privacyNote: {alignSelf: 'center', marginTop: 'auto'},
});
