import { extraDose, unitsInLastDay, wouldPassMaximum } from '@ambervial/domain/medicines/asNeeded';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useDoseActions } from '../useDoseActions';

/** Logs a dose taken as needed in one tap. One past the label's maximum is asked about first, and never refused. */
const LogNowButton = ({ medicine, ...button }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const actionsFor = useDoseActions();
  const [warning, setWarning] = useState();
  const amountOf = units => describeUnits(units, medicine.unit, t, format);

  const log = () => actionsFor(extraDose(medicine, Date.now())).take.onPress();
  const warn = () =>
    setWarning(
      t('medicines.maximum.message', {
        taken: amountOf(unitsInLastDay(medicine, Date.now())),
        most: amountOf(medicine.maxPerDay),
      }),
    );

  return (
    <>
      <Button
        kind="secondary"
        label={t('medicines.logDose')}
        accessibilityHint={productLabel(medicine)}
        {...button}
        onPress={() => (wouldPassMaximum(medicine, Date.now()) ? warn() : log())}
      />
      {warning && (
        <ConfirmDialog
          title={t('medicines.maximum.title')}
          message={warning}
          confirmLabel={t('medicines.tookIt')}
          cancelLabel={t('common.cancel')}
          onConfirm={log}
          onClose={() => setWarning(undefined)}
        />
      )}
    </>
  );
};

export default LogNowButton;
