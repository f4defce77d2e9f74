import { useTranslation } from 'react-i18next';
import { Dialog } from '../../../../components';
import { settled } from '../../../../utils/settled';
import PharmacyList from './PharmacyList';

/** Closes once `onPick` has worked. If that saves and fails, the failure is shown. */
const PharmacyPicker = ({ currentId, onPick, onClose }) => {
  const { t } = useTranslation();

  return (
    <Dialog fixed wide title={t('shop.pharmacy.choose')} onClose={onClose}>
      <PharmacyList
        currentId={currentId}
        onPick={pharmacy => settled(onPick(pharmacy)).then(() => onClose())}
      />
    </Dialog>
  );
};

export default PharmacyPicker;
