import { allowsStep } from '@ambervial/domain/procurement/purchaseOrders';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAdvancePurchaseOrderMutation } from '../../../../api/purchaseOrders';
import { Button, ConfirmButton, ShareButton } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { toast } from '../../../../utils/toast';

const ENDINGS = ['cancel', 'close'];

const PurchaseOrderActions = ({ order }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();
  const [advance] = useAdvancePurchaseOrderMutation();
  const { id, number, version } = order;
  const allows = step => can('write', 'procurement') && allowsStep(order, step);

  const submit = async () => {
    await advance({ id, version, step: 'submit' }).unwrap();
    toast(t('procurement.submitted', { supplier: order.supplierName }));
  };

  return (
    <>
      {ENDINGS.filter(allows).map(step => (
        <ConfirmButton
          key={step}
          kind="link"
          label={t(`procurement.${step}.label`)}
          title={t(`procurement.${step}.title`)}
          message={t(`procurement.${step}.message`)}
          onConfirm={() => advance({ id, version, step })}
        />
      ))}
      <ShareButton
        label={t('common.pdf')}
        accessibleName={t('common.sharePdf')}
        format="pdf"
        url={`/purchase-orders/${id}`}
        fileName={t('procurement.fileName', { number })}
      />
      {allows('edit') && (
        <Button
          kind="secondary"
          label={t('common.edit')}
          onPress={() => navigation.navigate('PurchaseOrderForm', { id })}
        />
      )}
      {allows('submit') && <Button grow label={t('procurement.submit')} onPress={submit} />}
      {allows('receive') && (
        <Button
          grow
          label={t('procurement.receive')}
          onPress={() => navigation.navigate('ReceiveDelivery', { id })}
        />
      )}
    </>
  );
};

export default PurchaseOrderActions;
