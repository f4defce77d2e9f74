import { Refusal } from '@ambervial/domain/errors';
import { deliveryFormSchema } from '@ambervial/domain/schemas/procurement';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceiveDeliveryMutation } from '../../../../api/purchaseOrders';
import { Button, FieldNote, FormScreen, ScanButton, SearchBar } from '../../../../components';
import { useQuietFocus } from '../../../../hooks/useQuietFocus';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { toast } from '../../../../utils/toast';
import { nextLots, useDeliveredLots } from '../useDeliveredLots';
import DeliveredLine from './DeliveredLine';
import DeliveryCount from './DeliveryCount';

/** The server counts only the lots that were sent, so its field errors are moved to their rows. */
const atRows = (error, rows) => {
  const sent = rows.flatMap((lot, index) => (lot ? index : []));
  const fields = Object.entries(error.fields ?? {}).map(([name, message]) => [
    name.replace(/\d+/, place => sent[place]),
    message,
  ]);
  return { ...error, fields: Object.fromEntries(fields) };
};

const DeliveryForm = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [code, setCode] = useState('');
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
      const { error } = await receive({ id, lines, orderId: order.id });
      if (error) {
        throw atRows(error, rows);
      }
      toast(t('procurement.booked'));
      navigation.goBack();
    },
  });
  const lots = useDeliveredLots(form, order);

  const enterCode = ({ nativeEvent: { text } }) => {
    setCode('');
    lots.scan(text.trim());
  };

  return (
    <FormScreen
      narrow={false}
      summary={<DeliveryCount control={form.control} order={order} />}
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
