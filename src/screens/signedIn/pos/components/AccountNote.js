import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** Where the patient's account stands before this sale. */
const AccountNote = ({ account }) => {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { fullName, balance, creditLimit, overdue } = account;

  return (
    <Banner
      icon="notebook-outline"
      tone={overdue > 0 ? 'caution' : 'info'}
      title={t('credit.till.available', {
        name: fullName,
        amount: money(Math.max(creditLimit - balance, 0)),
      })}
      message={t(overdue > 0 ? 'credit.till.owesLate' : 'credit.till.owes', {
        balance: money(balance),
        limit: money(creditLimit),
        overdue: money(overdue),
      })}
    />
  );
};

export default AccountNote;
