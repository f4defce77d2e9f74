import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../../components';
import FiledPhotosButton from '../../prescriptions/components/FiledPhotosButton';
import PhotosButton from '../../prescriptions/components/PhotosButton';

/** The title bar's buttons, for a new paper or for the `filed` one that is being supplied. */
const PaperActions = ({ dispensing: { lines, isNewPaper, isFrozen, end }, filed }) => {
  const { t } = useTranslation();
  const { value: photos, onChange } = useController({ name: 'photos' }).field;

  if (!isNewPaper) {
    return filed && <FiledPhotosButton prescription={filed} />;
  }
  return (
    <>
      <ToolButton
        icon="folder-download-outline"
        label={t('dispensing.fileOnly')}
        disabled={isFrozen || lines.all.length === 0 || lines.all.some(line => !line.item)}
        onPress={() => end('file')}
      />
      <PhotosButton
        photos={photos}
        onAdd={!isFrozen && (added => onChange([...photos, ...added]))}
        onRemove={removed => onChange(photos.filter(({ id }) => id !== removed.id))}
      />
    </>
  );
};

export default PaperActions;
