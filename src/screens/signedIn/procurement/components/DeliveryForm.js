import { outstandingOf } from '@ambervial/domain/procurement/purchaseOrders';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { deliverySchema } from '@ambervial/domain/schemas/procurement';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceiveDeliveryMutation } from '../../../../api/purchaseOrders';
import {
  Button,
  Column,
  Divider,
  FieldNote,
  FormScreen,
  Row,
  ScanButton,
  SearchBar,
} from '../../../../components';
import { useNewId } from '../../../../hooks/useNewId';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { toast } from '../../../../utils/toast';
import LotFields from '../../inventory/components/LotFields';
import { useDeliveredLots } from '../useDeliveredLots';
import LineHeading from './LineHeading';

const DeliveryForm = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [code, setCode] = useState('');
  const [receive] = useReceiveDeliveryMutation();
  const form = useSchemaForm({
    schema: deliverySchema,
    defaultValues: { id: useNewId(), lines: [] },
    onSubmit: async delivery => {
      await receive({ ...delivery, orderId: order.id }).unwrap();
      toast(t('procurement.booked'));
      navigation.goBack();
    },
  });
  const lots = useDeliveredLots(form, order);
  const hasLots = line => lots.fields.some(lot => lot.productId === line.productId);

  const enterCode = () => {
    setCode('');
    lots.scan(code.trim());
  };

  return (
    <FormScreen
      form={form}
      title={t('procurement.receive')}
      subtitle={t('procurement.numbered', { number: order.number })}
      submitLabel={t('procurement.book')}
    >
      <SearchBar
        label={t('procurement.scan')}
        value={code}
        blurOnSubmit={false}
        onChange={setCode}
        onSubmitEditing={enterCode}
      >
        <ScanButton onScan={lots.scan} />
      </SearchBar>
      <FieldNote
        hint={t('procurement.receiveHint')}
        error={
          lots.fields.length === 0 && form.formState.errors.lines
            ? t('procurement.nothingDelivered')
            : undefined
        }
      />
      {order.lines
        .filter(line => outstandingOf(line) > 0 || hasLots(line))
        .map(line => (
          <Column key={line.productId} gap={4} role="group" aria-label={productLabel(line)}>
            <Divider />
            <LineHeading line={line} note={t('procurement.toCome', { units: outstandingOf(line) })}>
              <Button
                kind="secondary"
                icon="add"
                label={t('procurement.addLot')}
                onPress={() => lots.add(line)}
              />
            </LineHeading>
            {lots.fields.map(
              (lot, index) =>
                lot.productId === line.productId && (
                  <Column key={lot.id} gap={4}>
                    <LotFields prefix={`lines.${index}.`} product={line} />
                    <Row justify="flex-end">
                      <Button
                        kind="link"
                        label={t('procurement.removeLot')}
                        onPress={() => lots.remove(index)}
                      />
                    </Row>
                  </Column>
                ),
            )}
          </Column>
        ))}
    </FormScreen>
  );
};

export default DeliveryForm;
