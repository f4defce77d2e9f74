import { LIMITS } from '@ambervial/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  Button,
  Chips,
  ConfirmButton,
  Dialog,
  EmptyState,
  PhotoDialog,
} from '../../../../components';
import PrescriptionViewer from '../../../../components/orders/PrescriptionViewer';
import { useAction } from '../../../../hooks/useAction';
import { useDevice } from '../../../../hooks/useDevice';
import { newId } from '../../../../utils/newId';

/** Stored `photos`, or `{id, file}` ones that are still to be sent. Without `onAdd`, they are only shown. */
const PhotosDialog = ({ photos, onAdd, onRemove, onClose }) => {
  const { t } = useTranslation();
  const { pickPhotos } = useDevice();
  const [shownId, setShownId] = useState();
  const [isShooting, setShooting] = useState(false);
  const shown = photos.find(({ id }) => id === shownId) ?? photos[0];
  const room = LIMITS.prescriptionImages - photos.length;

  const [add, isAdding] = useAction(async files => {
    const added = files.map(file => ({ id: newId(), file }));
    setShownId(added[0]?.id);
    await onAdd(added);
  });

  const buttons = (
    <>
      {shown && (
        <ConfirmButton
          label={t('common.remove')}
          title={t('dispensing.photo.removeTitle')}
          message={t('dispensing.photo.removeMessage')}
          onConfirm={() => onRemove(shown)}
        />
      )}
      <Button
        kind="secondary"
        icon="image-multiple"
        label={t('shop.prescription.library')}
        disabled={room < 1 || isAdding}
        onPress={async () => add(await pickPhotos(room))}
      />
      <Button
        icon="camera"
        label={t('shop.prescription.camera')}
        disabled={room < 1}
        busy={isAdding}
        onPress={() => setShooting(true)}
      />
    </>
  );

  return (
    <Dialog
      fixed
      wide
      title={t('dispensing.photo.title')}
      footer={onAdd && buttons}
      onClose={onClose}
    >
      {photos.length > 1 && (
        <Chips
          scroll
          label={t('review.viewer.pages')}
          options={photos.map(({ id }, index) => ({
            value: id,
            label: t('review.viewer.page', { number: index + 1 }),
          }))}
          value={shown.id}
          onChange={setShownId}
        />
      )}
      {!shown && (
        <EmptyState
          icon="camera"
          title={t('dispensing.photo.none')}
          message={t('dispensing.photo.noneHint')}
        />
      )}
      {shown?.file && (
        <Image
          aria-label={t('review.viewer.image', { number: photos.indexOf(shown) + 1 })}
          source={{ uri: shown.file.uri }}
          resizeMode="contain"
          style={styles.unsent}
        />
      )}
      {shown && !shown.file && <PrescriptionViewer prescriptions={[shown]} />}
      {isShooting && (
        <PhotoDialog
          title={t('dispensing.photo.take')}
          onPhoto={photo => add([photo])}
          onClose={() => setShooting(false)}
        />
      )}
    </Dialog>
  );
};

const styles = StyleSheet.create({
  unsent: { flex: 1 },
});

export default PhotosDialog;
