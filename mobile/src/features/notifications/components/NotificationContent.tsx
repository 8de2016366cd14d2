import type {AppNotification} from '@samewhere/contract';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStyleHook} from '../../../theme';
import {Avatar, IconTile, Stack, Text} from '../../../ui';
import {describeNotification} from '../describeNotification';

const IMAGE_SIZE = 44;

interface NotificationContentProps {
  notification: AppNotification;
  maxLineCount?: number;
  /** Shown below the two lines. */
  children?: ReactNode;
}

/** The image and the two lines of a notification, for a row or the banner. */
export function NotificationContent({
  notification,
  maxLineCount,
  children,
}: NotificationContentProps) {
  const styles = useStyles();
  const {actor, read} = notification;
  const {title, detail, icon, tone} = describeNotification(notification);
  return (
    <>
      {actor ? (
        <View>
          <Avatar user={actor} size={IMAGE_SIZE} />
          <IconTile
            filled
            icon={icon}
            tone={tone}
            size={23}
            style={styles.typeBadge}
          />
        </View>
      ) : (
        <IconTile icon={icon} tone={tone} size={IMAGE_SIZE} />
      )}
      <Stack flex={1} gap={2}>
        <Text
          weight={read ? '500' : '700'}
          color={read ? 'textSecondary' : 'textPrimary'}
          numberOfLines={maxLineCount}>
          {title}
        </Text>
        <Text
          variant="footnote"
          color="textTertiary"
          numberOfLines={maxLineCount}>
          {detail}
        </Text>
        {children}
      </Stack>
    </>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  typeBadge: {
    position: 'absolute',
    end: -5,
    bottom: -4,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
}));
