import {StyleSheet} from 'react-native';
import {getErrorMessage} from '../../services';
import {FormField, type FieldProps} from '../../ui';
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
      {pickerSheet}
    </FormField>
  );
}

const styles = StyleSheet.create({tile: {minHeight: 168}});
