import { useRemovePrescriptionPhotoMutation } from '../../../../api/prescriptions';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useSendPhotos } from '../useSendPhotos';
import PhotosButton from './PhotosButton';

const FiledPhotosButton = ({ prescription: { id: prescriptionId, photos }, as }) => {
  const writes = useWorkspace().can('write', 'patients');
  const sendPhotos = useSendPhotos();
  const [remove] = useRemovePrescriptionPhotoMutation();

  return (
    (writes || photos.length > 0) && (
      <PhotosButton
        {...{ as, photos }}
        onAdd={writes && (added => sendPhotos(prescriptionId, added))}
        onRemove={({ id }) => remove({ prescriptionId, id })}
      />
    )
  );
};

export default FiledPhotosButton;
