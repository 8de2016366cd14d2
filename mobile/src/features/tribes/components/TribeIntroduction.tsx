import type {TribePreview} from '@samewhere/contract';
import {StyleSheet} from 'react-native';
import {useAppNavigation} from '../../../navigation/types';
import {getTitleVariant, radii} from '../../../theme';
import {
  EventThumbnail,
  GroupedCard,
  ListRow,
  Row,
  Stack,
  Tag,
  Text,
} from '../../../ui';
import {
  describeLinkedEvent,
  describeTribeKind,
  formatMemberCount,
} from '../tribeText';
import {TribeCover, TribeImage} from './TribeImage';

/** A tribe's picture, name, size, description and linked event. */
export function TribeIntroduction({tribe}: {tribe: TribePreview}) {
  const navigation = useAppNavigation();
  const {event} = tribe;
  return (
    <Stack gap={14}>
      {tribe.kind === 'group' ? (
        <TribeImage tribe={tribe} size={112} />
      ) : (
        <TribeCover tribe={tribe} height={168} style={styles.cover} />
      )}
      <Stack gap={8}>
        <Text role="heading" variant={getTitleVariant(tribe.name)}>
          {tribe.name}
        </Text>
        <Row wrap gap={6}>
          <Tag
            icon="account-multiple"
            tone="accent"
            label={formatMemberCount(tribe)}
          />
          <Tag
            {...describeTribeKind(tribe)}
            tone={tribe.kind === 'group' ? 'group' : 'neutral'}
          />
        </Row>
      </Stack>
      {tribe.description ? (
        <Text color="textSecondary" align="auto" selectable>
          {tribe.description}
        </Text>
      ) : null}
      {event && (
        <GroupedCard>
          <ListRow
            leading={<EventThumbnail event={event} size={44} />}
            title={event.title}
            subtitle={describeLinkedEvent(tribe)}
            value="Event"
            hasChevron
            onPress={() => navigation.push('EventDetail', {eventId: event.id})}
          />
        </GroupedCard>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({cover: {borderRadius: radii.extraLarge}});
