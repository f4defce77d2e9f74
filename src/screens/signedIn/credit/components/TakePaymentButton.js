import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import NewRepaymentDialog from './NewRepaymentDialog';
import RepaymentDialog from './RepaymentDialog';

/** Takes a payment, and then shows its receipt. */
const TakePaymentButton = ({ as: Control = Button, account, ...button }) => {
  const { t } = useTranslation();
  const [step, setStep] = useState();
  const close = () => setStep(undefined);

  return (
    <>
      <Control
        {...button}
        kind="primary"
        icon="cash-plus"
        label={t('credit.repay.open')}
        disabled={account.balance <= 0}
        onPress={() => setStep({ isPaying: true })}
      />
      {step?.isPaying && (
        <NewRepaymentDialog
          account={account}
          onPaid={({ id }) => setStep({ paidId: id })}
          onClose={close}
        />
      )}
      {step?.paidId && (
        <RepaymentDialog line={{ kind: 'payment', documentId: step.paidId }} onClose={close} />
      )}
    </>
  );
};

export default TakePaymentButton;
