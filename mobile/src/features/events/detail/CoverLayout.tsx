import {useIsFocused} from '@react-navigation/native';
import type {EventSummary} from '@samewhere/contract';
import {LinearGradient} from 'expo-linear-gradient';
import {useState, type ReactNode} from 'react';
import {ScrollView, StatusBar, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppNavigation} from '../../../navigation/types';
import {createStyleHook, useTheme} from '../../../theme';
import {
  EventCover,
  NAVIGATION_BAR_HEIGHT,
  NavigationBar,
  Screen,
  Stack,
  Text,
} from '../../../ui';

const MAX_COVER_HEIGHT = 276;
const MAX_SCREEN_HEIGHT_SHARE = 0.33;
const CONTENT_OVERLAP = 24;

interface CoverLayoutProps {
  event: EventSummary;
  renderTrailing: (variant: 'surface' | 'onMedia') => ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** Content that scrolls with the cover. The top bar turns opaque before text passes under it. */
export function CoverLayout({
  event,
  renderTrailing,
  footer,
  children,
}: CoverLayoutProps) {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const {colors} = useTheme();
  const styles = useStyles();
  const goBack = () => navigation.goBack();
  const topInset = useSafeAreaInsets().top;
  const barHeight = topInset + NAVIGATION_BAR_HEIGHT;
  const coverHeight = Math.min(
    MAX_COVER_HEIGHT,
    useWindowDimensions().height * MAX_SCREEN_HEIGHT_SHARE,
  );
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  return (
    <Screen edges={[]}>
      {event.cover && isFocused && !isBarOpaque && (
        <StatusBar barStyle="light-content" />
      )}
      {isBarOpaque ? (
        <View style={[styles.barBackground, {paddingTop: topInset}]}>
          <NavigationBar onBack={goBack} trailing={renderTrailing('surface')}>
            <Text variant="headline" numberOfLines={1}>
              {event.title}
            </Text>
          </NavigationBar>
        </View>
      ) : (
        <NavigationBar
          floating
          onBack={goBack}
          trailing={renderTrailing('onMedia')}
        />
      )}
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({nativeEvent}) =>
          setIsBarOpaque(
            nativeEvent.contentOffset.y >
              coverHeight - CONTENT_OVERLAP - barHeight,
          )
        }>
        <EventCover event={event} height={coverHeight} />
        {event.cover && (
          <LinearGradient
            colors={[colors.backdrop, 'transparent']}
            style={[styles.scrim, {height: barHeight}]}
          />
        )}
        <Stack gap={16} style={styles.content}>
          {children}
        </Stack>
      </ScrollView>
      {footer}
    </Screen>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  barBackground: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  scrim: {position: 'absolute', width: '100%'},
  content: {
    marginTop: -CONTENT_OVERLAP,
    padding: spacing.screenGutter,
    borderTopLeftRadius: radii.extraLarge,
    borderTopRightRadius: radii.extraLarge,
    backgroundColor: colors.background,
  },
}));
