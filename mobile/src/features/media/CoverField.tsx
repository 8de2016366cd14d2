import {StyleSheet, View} from 'react-native';
import {getErrorMessage} from '../../services';
import {FormField, Tag, type FieldProps} from '../../ui';
import {UploadTile} from './UploadTile';
import type {MediaUploads} from './useMediaUploads';
import {usePickMedia} from './usePickMedia';

interface CoverFieldProps extends Partial<FieldProps> {
  uploads: MediaUploads;
}

/** The optional cover of an event or a tribe. Its upload id is `uploads.uploadIds[0]`. */
export function CoverField({uploads, error, ...fieldProps}: CoverFieldProps) {
  const {openPicker, pickerSheet} = usePickMedia();
  return (
    <FormField
      label="Cover image"
      optional
      {...fieldProps}
      error={
        uploads.failedItem ? getErrorMessage(uploads.failedItem.error) : error
      }>
      <View>
        <UploadTile
          uploads={uploads}
          index={0}
          label="cover image"
          emptyText="Add a cover image"
          onPress={() =>
            openPicker({kind: 'photo', onPicked: uploads.replaceFiles})
          }
          style={styles.tile}
        />
        {uploads.uploadIds.length > 0 && (
          <Tag
            label="Change cover"
            icon="camera-outline"
            tone="onMedia"
            style={styles.changeTag}
          />
        )}
      </View>
      {pickerSheet}
    </FormField>
  );
}

const styles = StyleSheet.create({
  tile: {minHeight: 168},
  changeTag: {
    position: 'absolute',
    right: 10,
    bottom: 10,
    pointerEvents: 'none',
  },
});
