import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import Button from '../controls/Button';
import CameraDialog from './CameraDialog';

/** Gives `onPhoto` one `{uri, name, type}` and closes. */
const PhotoDialog = ({ title, onPhoto, onClose }) => {
  const { t } = useTranslation();
  const { camera } = useDevice();
  const viewfinder = useRef();

  const takePhoto = async () => {
    const photo = await viewfinder.current?.takePhoto();
    if (photo) {
      onClose();
      onPhoto(photo);
    }
  };

  return (
    <CameraDialog
      title={title}
      Preview={camera.Viewfinder}
      previewProps={{ ref: viewfinder }}
      footer={
        <Button large grow icon="camera" label={t('common.camera.takePhoto')} onPress={takePhoto} />
      }
      onClose={onClose}
    />
  );
};

export default PhotoDialog;
