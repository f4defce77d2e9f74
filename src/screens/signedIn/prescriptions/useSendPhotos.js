import { useTranslation } from 'react-i18next';
import { useAddPrescriptionPhotoMutation } from '../../../api/prescriptions';
import { toast } from '../../../utils/toast';

/** Gives a function that adds `{id, file}` photos to a prescription in turn, and offers to send again those that failed. */
export const useSendPhotos = () => {
  const { t } = useTranslation();
  const [addPhoto] = useAddPrescriptionPhotoMutation();

  const send = async (prescriptionId, photos) => {
    for (const [index, photo] of photos.entries()) {
      const { error } = await addPhoto({ prescriptionId, ...photo });
      if (error) {
        const onPress = () => send(prescriptionId, photos.slice(index));
        toast(t('dispensing.photo.notSent', { cause: error.message }), {
          isError: true,
          action: { label: t('common.retry'), onPress },
        });
        break;
      }
    }
  };
  return send;
};
