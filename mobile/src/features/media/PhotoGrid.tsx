import {PROFILE_LIMITS} from '@samewhere/contract';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../../services';
import {ActionSheet, FieldError, Row, Stack, type SheetAction} from '../../ui';
import {CELL_PADDING, DraggableCell} from './DraggableCell';
import {UploadTile} from './UploadTile';
import type {MediaUploads} from './useMediaUploads';
import {usePickMedia} from './usePickMedia';

function listPhotoActions(
  {items, moveItem, removeItem}: MediaUploads,
  index: number,
): SheetAction[] {
  const item = items[index];
  const moves = [
    {
      title: 'Make main photo',
      icon: 'star-outline',
      targetIndex: 0,
      isOffered: index > 0,
    },
    {
      title: 'Move earlier',
      icon: 'arrow-left',
      targetIndex: index - 1,
      isOffered: index > 1,
    },
    {
      title: 'Move later',
      icon: 'arrow-right',
      targetIndex: index + 1,
      isOffered: index < items.length - 1,
    },
  ] as const;
  return [
    ...moves
      .filter(move => move.isOffered)
      .map(({title, icon, targetIndex}) => ({
        title,
        icon,
        onPress: () => moveItem(index, targetIndex),
      })),
    {
      title: 'Remove photo',
      icon: 'trash-can-outline',
      tone: 'danger',
      onPress: () => item && removeItem(item),
    },
  ];
}

/** A profile's photos. They are reordered by dragging, or from each photo's menu. */
export function PhotoGrid({uploads}: {uploads: MediaUploads}) {
  const {openPicker, pickerSheet} = usePickMedia();
  const [menu, setMenu] = useState({visible: false, index: 0});
  const photoCount = uploads.items.length;

  function handlePress(index: number) {
    if (index < photoCount) {
      setMenu({visible: true, index});
    } else {
      openPicker({
        kind: 'photo',
        selectionLimit: PROFILE_LIMITS.maxPhotoCount - photoCount,
        onPicked: uploads.addFiles,
      });
    }
  }

  return (
    <Stack gap={8}>
      <Row wrap align="stretch" style={styles.grid}>
        {Array.from({length: PROFILE_LIMITS.maxPhotoCount}, (_, index) => (
          <DraggableCell
            key={index}
            index={index}
            itemCount={photoCount}
            onMove={uploads.moveItem}>
            <UploadTile
              uploads={uploads}
              index={index}
              label={`photo ${index + 1}`}
              isMain={index === 0}
              onPress={() => handlePress(index)}
              style={styles.tile}
            />
          </DraggableCell>
        ))}
      </Row>
      <FieldError
        message={
          uploads.failedItem && getErrorMessage(uploads.failedItem.error)
        }
      />
      {pickerSheet}
      <ActionSheet
        visible={menu.visible}
        title={menu.index === 0 ? 'Main photo' : `Photo ${menu.index + 1}`}
        subtitle={
          photoCount > 1 ? 'You can also hold a photo and drag it.' : undefined
        }
        actions={listPhotoActions(uploads, menu.index)}
        onClose={() => setMenu({...menu, visible: false})}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  grid: {margin: -CELL_PADDING},
  tile: {flexGrow: 1},
});
