import {Image} from 'expo-image';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE, radii} from '../../../theme';
import {Icon, IconButton, Row, Stack, Text} from '../../../ui';
import {ReplyQuote} from '../message/ReplyQuote';
import type {Draft} from './useDraft';

interface DraftAttachmentsProps {
  draft: Draft;
  onChange(changes: Partial<Draft>): void;
}

/** The quote and the photo that will be sent with the text. */
export function DraftAttachments({
  draft: {replyToId, photo},
  onChange,
}: DraftAttachmentsProps) {
  return (
    <>
      {replyToId ? (
        <Row gap={8}>
          <Stack align="center" justify="center" style={styles.leading}>
            <Icon name="reply" size={22} color="accentText" />
          </Stack>
          <Stack flex={1}>
            <ReplyQuote messageId={replyToId} />
          </Stack>
          <IconButton
            icon="close"
            label="Cancel reply"
            variant="plain"
            onPress={() => onChange({replyToId: undefined})}
          />
        </Row>
      ) : null}
      {photo && (
        <Row gap={8}>
          <Image
            source={{uri: photo.uri}}
            accessibilityLabel=""
            style={styles.leading}
          />
          <Stack flex={1}>
            <Text variant="label">Photo attached</Text>
            <Text variant="caption" color="textTertiary">
              Add a caption, or just send it
            </Text>
          </Stack>
          <IconButton
            icon="close"
            label="Remove photo"
            variant="plain"
            onPress={() => onChange({photo: undefined})}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  leading: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radii.small,
  },
});
