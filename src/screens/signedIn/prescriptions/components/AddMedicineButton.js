import { LIMITS } from '@ambervial/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import ProductPicker from '../../products/components/ProductPicker';

/** Finds a product that is in none of the `{product, substitute}` lines yet. */
const AddMedicineButton = ({ lines, kind = 'link', onPick }) => {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);

  return (
    <>
      <Button
        kind={kind}
        icon="plus"
        label={t('dispensing.addMedicine')}
        disabled={lines.length >= LIMITS.prescriptionItems}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <ProductPicker
          title={t('dispensing.addMedicine')}
          lines={lines.map(({ product, substitute }) => ({
            productId: product.id,
            substituteProductId: substitute?.id,
          }))}
          onPick={onPick}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
};

export default AddMedicineButton;
