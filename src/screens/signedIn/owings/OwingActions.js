import { describeContents } from '@ambervial/domain/labels/describeLabels';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  useCloseOwingMutation,
  useOweItemsMutation,
  useReopenOwingMutation,
} from '../../../api/owings';
import { Button, ConfirmButton } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { newId } from '../../../utils/newId';
import { toast, toastError } from '../../../utils/toast';

const OwingActions = ({ owing }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [closeOwing] = useCloseOwingMutation();
  const [reopenOwing] = useReopenOwingMutation();
  const [oweItems] = useOweItemsMutation();
  const { id, branchId, patientId, owedUnits } = owing;
  const isBegun = owedUnits < owing.units;

  const oweAgain = () =>
    isBegun
      ? reopenOwing(id)
      : oweItems({ id: newId(), branchId, patientId, lines: [{ prescriptionItemId: id }] });
  const close = async () => {
    await closeOwing({ id, owedUnits }).unwrap();
    toast(t('owings.closed'), {
      action: { label: t('common.undo'), onPress: () => oweAgain().unwrap().catch(toastError) },
    });
  };

  return (
    <>
      <ConfirmButton
        label={t('owings.close')}
        title={t('owings.closeTitle')}
        message={t(isBegun ? 'owings.closeRest' : 'owings.closeWhole', {
          patient: owing.patientName,
          contents: describeContents(owedUnits, owing.product, format),
        })}
        confirmLabel={t('owings.confirmClose')}
        onConfirm={close}
      />
      <Button
        grow
        kind={owing.awaitsStock ? 'secondary' : 'primary'}
        label={t(isBegun ? 'owings.supplyRest' : 'owings.supply')}
        onPress={() => navigation.navigate('Dispense', { patientId, itemIds: [id] })}
      />
    </>
  );
};

export default OwingActions;
