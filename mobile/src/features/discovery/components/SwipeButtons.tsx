import type {Mode} from '@samewhere/contract';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {Button, Icon, PressableScale, Row, Text} from '../../../ui';
import type {SwipeDirection} from './DraggableCard';

interface SwipeButtonsProps {
  mode: Mode;
  onSwipe(direction: SwipeDirection): void;
  /** Absent when there is nothing to undo. */
  onUndo?: () => void;
}

function SwipeButtonsView({mode, onSwipe, onUndo}: SwipeButtonsProps) {
  const undoColor = onUndo ? 'textPrimary' : 'textTertiary';
  return (
    <Row gap={8} wrap>
      <Button
        label="Skip"
        icon="close"
        variant="secondary"
        style={styles.skip}
        onPress={() => onSwipe(-1)}
      />
      <PressableScale
        aria-label="Undo"
        disabled={!onUndo}
        style={styles.undo}
        onPress={onUndo}>
        <Icon name="undo-variant" size={22} color={undoColor} />
        <Text variant="caption" color={undoColor}>
          Undo
        </Text>
      </PressableScale>
      <Button
        label="Connect"
        icon={mode === 'romantic' ? 'heart' : 'account-plus'}
        style={styles.connect}
        onPress={() => onSwipe(1)}
      />
    </Row>
  );
}

export const SwipeButtons = memo(SwipeButtonsView);

const styles = StyleSheet.create({
  skip: {flexGrow: 1, paddingHorizontal: 12},
  undo: {
    minWidth: 56,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connect: {flexGrow: 3, paddingHorizontal: 12},
});
