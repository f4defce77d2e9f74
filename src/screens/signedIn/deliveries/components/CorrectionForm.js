import { rowOf } from '@ambervial/domain/procurement/deliveryRows';
import { correctionFormSchema } from '@ambervial/domain/schemas/deliveryForm';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCorrectDeliveryMutation } from '../../../../api/deliveries';
import { Banner, Button, Field } from '../../../../components';
import { useDeliveryForm } from '../useDeliveryForm';
import { keyed } from '../useDeliveryRows';
import DeliveryForm from './DeliveryForm';

const valuesOf = ({ supplierId, invoiceNo, invoiceDate, dueDate, discount, lines }) => ({
  supplierId,
  invoiceNo: invoiceNo ?? '',
  invoiceDate,
  dueDate,
  discount: Number(discount) ? discount : '',
  lines: lines.map(line => keyed(rowOf(line))),
});

const CorrectionForm = ({ delivery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [correct] = useCorrectDeliveryMutation();
  const [version, setVersion] = useState(delivery.version);
  const form = useDeliveryForm({
    schema: correctionFormSchema,
    defaultValues: { ...valuesOf(delivery), reason: '' },
    send: body => correct({ ...body, deliveryId: delivery.id, version }),
    savedMessage: t('deliveries.correction.saved'),
    onSaved: () => navigation.goBack(),
  });

  const startAgain = () => {
    form.reset({ ...form.getValues(), ...valuesOf(delivery) });
    setVersion(delivery.version);
  };

  return (
    <DeliveryForm
      key={version}
      form={form}
      branchId={delivery.branchId}
      hasSupplier={Boolean(delivery.purchaseOrderId)}
      title={t('deliveries.correction.title')}
      subtitle={`${t('deliveries.numbered', { number: delivery.number })} · ${delivery.supplierName}`}
      submitLabel={t('deliveries.correction.save')}
      notice={
        isFocused &&
        version !== delivery.version &&
        !form.isBusy && (
          <Banner
            tone="caution"
            message={t('deliveries.correction.meanwhile', delivery.corrections.at(-1))}
            action={
              <Button
                kind="secondary"
                label={t('deliveries.correction.startAgain')}
                onPress={startAgain}
              />
            }
          />
        )
      }
    >
      <Field
        name="reason"
        label={t('deliveries.correction.reason')}
        hint={t('deliveries.correction.hint')}
      />
    </DeliveryForm>
  );
};

export default CorrectionForm;
