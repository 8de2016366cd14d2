import type {
  ContextMessage,
  ReportDetail,
  ReportedContent,
  UserSummary,
} from '@samewhere/contract';
import type {ReactNode} from 'react';
import {
  DELETED_USER_NAME,
  formatListTimestamp,
  stripBidiControls,
} from '../../../formatting';
import {createStyleHook} from '../../../theme';
import {Avatar, Card, IconLabel, Row, Stack, Text} from '../../../ui';
import {EvidenceImages} from './EvidenceImages';
import {EvidenceVideo} from './EvidenceVideo';

interface MessageLineProps {
  author: UserSummary | null;
  note: string;
  isReported?: boolean;
  children: ReactNode;
}

function MessageLine({author, note, isReported, children}: MessageLineProps) {
  const styles = useStyles();
  return (
    <Row
      gap={10}
      align="flex-start"
      style={[styles.line, isReported && styles.reportedLine]}>
      <Avatar user={author} size={28} />
      <Stack flex={1} gap={2}>
        <Row gap={6}>
          <Text
            variant="caption"
            weight="700"
            numberOfLines={1}
            style={styles.author}>
            {stripBidiControls(author?.displayName ?? DELETED_USER_NAME)}
          </Text>
          <Text
            variant="caption"
            color={isReported ? 'dangerText' : 'textTertiary'}>
            {note}
          </Text>
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

function renderContextMessage({
  id,
  author,
  text,
  hasImage,
  createdAt,
}: ContextMessage) {
  return (
    <MessageLine key={id} author={author} note={formatListTimestamp(createdAt)}>
      {text ? (
        <Text color="textSecondary" numberOfLines={6}>
          {text}
        </Text>
      ) : null}
      {hasImage && <IconLabel icon="image-outline">Photo</IconLabel>}
    </MessageLine>
  );
}

/** The copy that a report keeps of its target. */
export function ContentCopy({
  title,
  text,
  images,
  video,
}: Partial<ReportedContent>) {
  return (
    <Stack gap={8}>
      {title ? <Text variant="headline">{title}</Text> : null}
      {text ? <Text selectable>{text}</Text> : null}
      <EvidenceImages images={images ?? []} />
      {video && <EvidenceVideo video={video} />}
    </Stack>
  );
}

/** The reported content; a message appears among those around it. */
export function ReportedContentCard({report}: {report: ReportDetail}) {
  const {targetType, targetUser, content} = report;
  if (targetType !== 'tribe_message') {
    return (
      <Card>
        <ContentCopy {...content} />
      </Card>
    );
  }
  return (
    <Card padding={6}>
      {report.earlierMessages.map(renderContextMessage)}
      <MessageLine isReported author={targetUser} note="Reported">
        <ContentCopy text={content.text} images={content.images} />
      </MessageLine>
      {report.laterMessages.map(renderContextMessage)}
    </Card>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  line: {padding: 8},
  reportedLine: {
    borderRadius: radii.medium,
    backgroundColor: colors.dangerSubtle,
  },
  author: {flexShrink: 1},
}));
