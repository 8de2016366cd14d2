import {StyleSheet} from 'react-native';
import {
  formatCount,
  formatEventTimeRange,
  formatLocalDate,
} from '../../../formatting';
import {parseOptionalInteger} from '../../../forms';
import {
  Button,
  ButtonRow,
  Card,
  CategoryTag,
  EventCover,
  Row,
  Stack,
  Tag,
  Text,
} from '../../../ui';
import {CoverField} from '../../media';
import {EventFacts} from '../components/EventFacts';
import type {StepProps} from './useEventForm';

/** The event as other people will see it. */
export function ReviewStep({
  state: {
    form: {values},
    cover,
    uploadMessage,
    goToStep,
  },
}: StepProps) {
  const categoryId = values.categoryId ?? 'other';
  const capacity = parseOptionalInteger(values.capacity);
  // The signed URL in a restored draft may have expired, so the picked file comes first.
  const {image, file} = cover.items[0] ?? {};
  const description = values.description.trim();
  return (
    <>
      {uploadMessage ? <CoverField uploads={cover} isLabelHidden /> : null}
      <Card padding={0}>
        {!uploadMessage && (
          <EventCover
            event={{
              categoryId,
              cover: image ? {...image, url: file?.uri ?? image.url} : null,
            }}
            height={176}
          />
        )}
        <Stack gap={12} style={styles.content}>
          <Row wrap gap={8} justify="space-between">
            <CategoryTag categoryId={categoryId} />
            <Tag
              icon="account-multiple-outline"
              label={capacity ? formatCount(capacity, 'spot') : 'No limit'}
            />
          </Row>
          <Text variant="title2">{values.title.trim()}</Text>
          <EventFacts
            dateText={formatLocalDate(values.startLocal)}
            timeText={formatEventTimeRange(values)}
            venue={values.venue.trim()}
            cityName={values.city.name}
          />
          {description ? (
            <Text color="textSecondary" align="auto">
              {description}
            </Text>
          ) : null}
        </Stack>
      </Card>
      <ButtonRow>
        <Button
          small
          variant="secondary"
          label="Edit basics"
          onPress={() => goToStep(0)}
        />
        <Button
          small
          variant="secondary"
          label="Edit when, where"
          onPress={() => goToStep(1)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({content: {padding: 16}});
