import {useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

const COLUMN_COUNT = 3;
const LONG_PRESS_MS = 250;
const DRAG_SCALE = 1.06;
export const CELL_PADDING = 4;

interface DraggableCellProps {
  index: number;
  /** Cells at or past this index are empty: they neither move nor receive a drop. */
  itemCount: number;
  onMove: (sourceIndex: number, targetIndex: number) => void;
  children: ReactNode;
}

const clampIndex = (index: number, count: number) =>
  Math.max(0, Math.min(count - 1, index));

/** One cell of a three-column grid, which can be dragged onto another after a long press. */
export function DraggableCell({
  index,
  itemCount,
  onMove,
  children,
}: DraggableCellProps) {
  const sizeRef = useRef({width: 1, height: 1});
  const [isDragging, setIsDragging] = useState(false);
  const offset = useSharedValue({x: 0, y: 0});
  const scale = isDragging ? DRAG_SCALE : 1;
  const dragStyle = useAnimatedStyle(
    () => ({
      transform: [
        {translateX: offset.get().x},
        {translateY: offset.get().y},
        {scale},
      ],
    }),
    [offset, scale],
  );

  function dropCell(translationX: number, translationY: number) {
    const {width, height} = sizeRef.current;
    const columnIndex = clampIndex(
      (index % COLUMN_COUNT) + Math.round(translationX / width),
      COLUMN_COUNT,
    );
    const rowIndex = Math.max(
      0,
      Math.floor(index / COLUMN_COUNT) + Math.round(translationY / height),
    );
    onMove(index, clampIndex(rowIndex * COLUMN_COUNT + columnIndex, itemCount));
  }

  const dragGesture = Gesture.Pan()
    .enabled(index < itemCount && itemCount > 1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(() => setIsDragging(true))
    .onUpdate(event =>
      offset.set({x: event.translationX, y: event.translationY}),
    )
    .onEnd(
      (event, isReleased) =>
        isReleased && dropCell(event.translationX, event.translationY),
    )
    .onFinalize(() => {
      offset.set({x: 0, y: 0});
      setIsDragging(false);
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <Animated.View
        onLayout={event => (sizeRef.current = event.nativeEvent.layout)}
        style={[styles.cell, isDragging && styles.dragged, dragStyle]}>
        {children}
        {/* Keeps the release from also pressing the tile. */}
        {isDragging && (
          <View testID="dragged-photo" style={StyleSheet.absoluteFill} />
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Slightly under a third, so that rounding cannot wrap the last column.
  cell: {width: '33.3%', padding: CELL_PADDING},
  dragged: {zIndex: 1},
});
