import { useTranslation } from 'react-i18next';
import { Chips, Field, MoneyInput, Panes } from '../../../../components';
import { useQuietFocus } from '../../../../hooks/useQuietFocus';
import { useMethodOptions } from '../useMethodOptions';
import AccountNote from './AccountNote';
import CashShortcuts from './CashShortcuts';
import InsurerField from './InsurerField';

const PaymentFields = ({ form, owed, account, cashRounding, onScan }) => {
  const { t } = useTranslation();
  const methods = useMethodOptions(account);
  const quietFocus = useQuietFocus();
  const method = form.watch('method');
  const isCash = method === 'cash';
  const isOnAccount = method === 'account';

  const payCash = amount => {
    form.setValue('amount', amount);
    form.submit();
  };

  return (
    <>
      <Field fill as={Chips} name="method" label={t('pos.payment.method')} options={methods} />
      <Panes compact>
        <Field
          // Mounting anew selects what is left to pay, so that typing replaces it.
          key={form.formState.defaultValues.amount}
          {...quietFocus}
          submits
          followsEnter
          as={MoneyInput}
          submitBehavior="submit"
          name="amount"
          label={t(isCash ? 'pos.payment.received' : 'pos.payment.amount')}
          hint={t('pos.payment.splitHint')}
          onScan={onScan}
        />
        {!isCash && !isOnAccount && (
          <Field
            submits
            followsEnter
            name="paymentRef"
            kind="code"
            label={t('pos.payment.reference')}
            hint={t(`pos.payment.referenceHint.${method}`)}
          />
        )}
      </Panes>
      {method === 'insurance' && <InsurerField />}
      {isOnAccount && account && <AccountNote account={account} />}
      {isCash && <CashShortcuts owed={owed} coin={cashRounding} onPay={payCash} />}
    </>
  );
};

export default PaymentFields;
