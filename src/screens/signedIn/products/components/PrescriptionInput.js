import { useTranslation } from 'react-i18next';
import { ChoiceInput } from '../../../../components';

/** Two options rather than a switch, so that nothing becomes over-the-counter by being left alone. */
const PrescriptionInput = ({ isLocked, ...input }) => {
  const { t } = useTranslation();

  return (
    <ChoiceInput
      {...input}
      options={[
        { value: true, label: t('products.prescriptionOnly') },
        ...(isLocked ? [] : [{ value: false, label: t('products.overTheCounter') }]),
      ]}
    />
  );
};

export default PrescriptionInput;
