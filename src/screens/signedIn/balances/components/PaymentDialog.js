import { useTranslation } from 'react-i18next';
import { useCancelPartyPaymentMutation, usePartyPaymentQuery } from '../../../../api/balances';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import DocumentDialog from './DocumentDialog';
import PaymentFacts from './PaymentFacts';

/** The payment behind a line of a supplier's or an insurer's statement. */
const PaymentDialog = ({ party, cancelHint, drawerLabel, ...dialog }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const which = { party, id: dialog.line.documentId };
  const query = usePartyPaymentQuery(which);
  const [cancel] = useCancelPartyPaymentMutation();

  const cancelling = can('write', 'finance') && {
    title: t('suppliers.cancelPayment'),
    message: cancelHint,
    asksDrawer: query.data?.method === 'cash' && !query.data.inOpenTill,
    drawerLabel,
    onSubmit: body => cancel({ ...which, body }),
  };

  return (
    <DocumentDialog {...dialog} query={query} cancelling={cancelling}>
      {payment => <PaymentFacts payment={payment} />}
    </DocumentDialog>
  );
};

export default PaymentDialog;
