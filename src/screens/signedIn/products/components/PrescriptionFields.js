import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Toggle } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import PrescriptionInput from './PrescriptionInput';

/** Whether a product needs a prescription and, only if it does, whether it is controlled. */
const PrescriptionFields = ({ product }) => {
  const { t } = useTranslation();
  const mayLift = useWorkspace().can('write', 'prescriptionSetting');
  const [rxRequired, controlled] = useWatch({ name: ['rxRequired', 'controlled'] });
  const staysRx = Boolean(product?.rxRequired) && !mayLift;
  const staysControlled = Boolean(product?.controlled) && !mayLift;

  return (
    <>
      <Field
        name="rxRequired"
        as={PrescriptionInput}
        label={t('products.field.rxRequired')}
        hint={staysRx ? t('products.mayNotLiftRx') : undefined}
        isLocked={staysRx || controlled}
      />
      {rxRequired === true && (
        <Field
          name="controlled"
          as={Toggle}
          label={t('products.field.controlled')}
          hint={t(staysControlled ? 'products.mayNotLiftControl' : 'products.hint.controlled')}
          disabled={staysControlled}
        />
      )}
    </>
  );
};

export default PrescriptionFields;
