import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../../components';
import PhotosDialog from './PhotosDialog';

/** Opens a prescription's photos. `as` is the kind of button. */
const PhotosButton = ({ as: Opener = ToolButton, ...dialog }) => {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const count = dialog.photos.length;

  return (
    <>
      <Opener
        icon={count > 0 ? 'image-check-outline' : 'camera'}
        label={t('dispensing.photo.open', { count })}
        onPress={() => setOpen(true)}
      />
      {isOpen && <PhotosDialog {...dialog} onClose={() => setOpen(false)} />}
    </>
  );
};

export default PhotosButton;
