import { roundCash } from '@ambervial/domain/sales/cashRounding';
import { likelyNotes, owedAfter } from '@ambervial/domain/sales/settle';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import Shortcuts from './Shortcuts';

/** Round sums, each of which pays with one tap. */
const CashShortcuts = ({ owed, coin, onPay }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useWorkspace().tenant;
  const notes = likelyNotes(owed, currency).filter(note => roundCash(note, coin).eq(note));

  return (
    <Shortcuts
      options={notes.map(amount => ({
        label: format.money(amount),
        note: t('pos.payment.changeOf', {
          change: format.money(owedAfter(owed, [{ amount }]).abs()),
        }),
        onPress: () => onPay(amount),
      }))}
    />
  );
};

export default CashShortcuts;
