import { Refusal } from '@ambervial/domain/errors';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { deliveryFormSchema } from '@ambervial/domain/schemas/procurement';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceiveDeliveryMutation } from '../../../../api/purchaseOrders';
import { Button, FieldNote, FormScreen, ScanButton, SearchBar } from '../../../../components';
import { useQuietFocus } from '../../../../hooks/useQuietFocus';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { toast } from '../../../../utils/toast';
import { lotsWords } from '../../recalls/lotsWords';
import { nextLots, useDeliveredLots } from '../useDeliveredLots';
import DeliveredLine from './DeliveredLine';
import DeliveryCount from './DeliveryCount';
import OrderChangedNotice from './OrderChangedNotice';

const MOST_ARRIVALS_NAMED = 3;

/** The server counts only the lots that were sent, so its field errors are moved to their rows. */
const atRows = (error, rows) => {
  const sent = rows.flatMap((lot, index) => (lot ? index : []));
  const fields = Object.entries(error.fields ?? {}).map(([name, message]) => [
    name.replace(/\d+/, place => sent[place]),
    message,
  ]);
  return { ...error, fields: Object.fromEntries(fields) };
};

const describeArrivals = (seen, order, t) => {
  const arrivals = order.lines
    .map((line, index) => ({
      name: productLabel(line),
      units: line.received - seen.lines[index].received,
    }))
    .filter(({ units }) => units > 0);
  const named = arrivals
    .slice(0, MOST_ARRIVALS_NAMED)
    .map(arrival => t('procurement.meanwhile.arrival', arrival));
  return [...named, ...(arrivals.length > named.length ? ['…'] : [])].join(', ');
};

const DeliveryForm = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [code, setCode] = useState('');
  const [seen, setSeen] = useState(order);
  const quietFocus = useQuietFocus();
  const [receive] = useReceiveDeliveryMutation();
  const form = useSchemaForm({
    schema: deliveryFormSchema,
    defaultValues: { lines: nextLots(order) },
    onSubmit: async ({ id, lines: rows }) => {
      const lines = rows.filter(Boolean);
      if (lines.length === 0) {
        throw new Refusal('procurement.nothingDelivered');
      }
      const { data, error } = await receive({
        id,
        lines,
        orderId: order.id,
        version: seen.version,
      });
      if (error) {
        throw atRows(error, rows);
      }
      if (data.recalledLots.length > 0) {
        toast(t('recalls.arrival.booked', lotsWords(data.recalledLots)), { isError: true });
      } else {
        toast(t('procurement.booked'));
      }
      navigation.goBack();
    },
  });
  const lots = useDeliveredLots(form, order);

  const goOn = () => {
    form.clearErrors('root');
    setSeen(order);
  };
  const enterCode = ({ nativeEvent: { text } }) => {
    setCode('');
    lots.scan(text.trim());
  };

  return (
    <FormScreen
      narrow={false}
      summary={<DeliveryCount control={form.control} order={order} />}
      notice={
        order.version !== seen.version &&
        !form.isBusy && (
          <OrderChangedNotice
            order={order}
            step="receive"
            message={t('procurement.meanwhile.received', {
              arrivals: describeArrivals(seen, order, t),
            })}
            actionLabel={t('procurement.meanwhile.another')}
            onPress={goOn}
          />
        )
      }
      form={form}
      title={t('procurement.receive')}
      subtitle={t('procurement.numbered', { number: order.number })}
      submitLabel={t('procurement.book')}
    >
      <SearchBar
        label={t('procurement.scan')}
        value={code}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChange={setCode}
        onSubmitEditing={enterCode}
        {...quietFocus}
      >
        <ScanButton onScan={lots.scan} />
      </SearchBar>
      <FieldNote hint={t('procurement.receiveHint')} />
      {order.lines.map(line => (
        <DeliveredLine key={line.productId} line={line} lots={lots} />
      ))}
      {lots.hasMore && <Button kind="link" label={t('common.loadMore')} onPress={lots.showMore} />}
    </FormScreen>
  );
};

export default DeliveryForm;
