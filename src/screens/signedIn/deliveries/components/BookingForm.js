import { beyondOrder } from '@ambervial/domain/procurement/receiveOnOrder';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { deliveryFormSchema } from '@ambervial/domain/schemas/deliveryForm';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookDeliveryMutation } from '../../../../api/deliveries';
import { BranchPicker, ConfirmDialog } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { useDeliveryForm } from '../useDeliveryForm';
import { nextOfferedRows } from '../useDeliveryRows';
import ArrivedMeanwhileNotice from './ArrivedMeanwhileNotice';
import DeliveryForm from './DeliveryForm';

const NO_INVOICE = { invoiceNo: '', invoiceDate: null, dueDate: null, discount: '' };

const describeExtras = (extras, rows, t) =>
  extras
    .map(({ productId, ordered, qty, outstanding }) => {
      const name = productLabel(rows.find(row => row.productId === productId).product);
      return t(ordered ? 'deliveries.extras.more' : 'deliveries.extras.other', {
        name,
        qty,
        outstanding,
      });
    })
    .join('\n');

const BookingForm = ({ order, supplierId = null }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch } = useWorkspace();
  const [book] = useBookDeliveryMutation();
  const [seen, setSeen] = useState(order);
  const [question, setQuestion] = useState();
  const accepted = useRef('');
  const [defaultValues] = useState(() => ({
    ...NO_INVOICE,
    supplierId,
    lines: nextOfferedRows(order),
  }));
  const branchId = order?.branchId ?? branch.id;

  const form = useDeliveryForm({
    schema: deliveryFormSchema,
    defaultValues,
    send: body => {
      const extras =
        seen && describeExtras(beyondOrder(seen, body.lines), form.getValues('lines'), t);
      return extras && extras !== accepted.current
        ? setQuestion(extras)
        : book({ ...body, branchId, purchaseOrderId: seen?.id, version: seen?.version });
    },
    savedMessage: t('deliveries.booked'),
    onSaved: ({ id }) => (order ? navigation.goBack() : navigation.replace('Delivery', { id })),
  });

  const accept = () => {
    accepted.current = question;
    form.submit();
  };
  const goOn = () => {
    form.clearErrors('root');
    setSeen(order);
  };

  return (
    <DeliveryForm
      form={form}
      order={order}
      branchId={branchId}
      hasSupplier={Boolean(order)}
      title={t(order ? 'procurement.receive' : 'deliveries.new')}
      subtitle={
        order && `${t('procurement.numbered', { number: order.number })} · ${order.supplierName}`
      }
      badge={!order && <BranchPicker />}
      submitLabel={t('deliveries.book')}
      notice={
        order?.version !== seen?.version &&
        !form.isBusy && <ArrivedMeanwhileNotice seen={seen} order={order} onPress={goOn} />
      }
    >
      {question && (
        <ConfirmDialog
          kind="primary"
          title={t('deliveries.extras.title')}
          message={question}
          confirmLabel={t('deliveries.extras.accept')}
          onConfirm={accept}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </DeliveryForm>
  );
};

export default BookingForm;
