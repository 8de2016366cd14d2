import type {ExploreCard} from '@samewhere/contract';
import {LinearGradient} from 'expo-linear-gradient';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
// Unlike React Native's, this Pressable is always cancelled by the card's pan gesture.
import {Pressable} from 'react-native-gesture-handler';
import {createStyleHook, useTheme} from '../../../theme';
import {PORTRAIT_POSITION, RemoteImage, Row, useIsFocusable} from '../../../ui';
import {PhotoPlaceholder} from './PhotoPlaceholder';

/** Fills its parent with a person's photos. A tap on either half shows the previous or next one. */
export function PhotoPager({card}: {card: ExploreCard}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const isFocusable = useIsFocusable();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const {photos} = card;
  const index = Math.min(selectedIndex, photos.length - 1);
  if (photos.length === 0) {
    return <PhotoPlaceholder user={card} />;
  }

  const renderStepButton = (label: string, step: number) => (
    <Pressable
      role="button"
      accessibilityLabel={label}
      disabled={!isFocusable}
      style={styles.stepButton}
      onPress={() =>
        setSelectedIndex((index + step + photos.length) % photos.length)
      }
    />
  );

  return (
    <>
      {/* The next photo is mounted too, so that it has loaded before the tap. */}
      {photos.slice(0, index + 2).map((photo, photoIndex) => (
        <RemoteImage
          key={photo.id}
          image={photo}
          contentPosition={PORTRAIT_POSITION}
          label={
            photoIndex === index ? `Photo ${index + 1} of ${photos.length}` : ''
          }
          style={[
            StyleSheet.absoluteFill,
            photoIndex !== index && styles.hidden,
          ]}
        />
      ))}
      {photos.length > 1 && (
        <Row align="stretch" style={StyleSheet.absoluteFill}>
          <LinearGradient
            colors={[colors.backdrop, 'transparent']}
            style={styles.scrim}
          />
          {renderStepButton('Previous photo', -1)}
          {renderStepButton('Next photo', 1)}
          <Row gap={4} style={styles.indicator}>
            {photos.map((photo, photoIndex) => (
              <View
                key={photo.id}
                style={[styles.bar, photoIndex !== index && styles.inactiveBar]}
              />
            ))}
          </Row>
        </Row>
      )}
    </>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  hidden: {opacity: 0},
  stepButton: {flex: 1},
  // Keeps the indicator visible on a light photo.
  scrim: {position: 'absolute', top: 0, left: 0, right: 0, height: 48},
  indicator: {
    position: 'absolute',
    top: 10,
    left: 16,
    right: 16,
    pointerEvents: 'none',
  },
  bar: {
    flex: 1,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.textOnFill,
  },
  inactiveBar: {opacity: 0.45},
}));
