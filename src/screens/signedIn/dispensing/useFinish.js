import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispenseMutation, useFilePrescriptionMutation } from '../../../api/prescriptions';
import { useOpenSection } from '../../../hooks/useOpenSection';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { toast } from '../../../utils/toast';
import { useOweItems } from '../labels/useOweItems';
import { usePrintLabels } from '../labels/usePrintLabels';
import { useSendPhotos } from '../prescriptions/useSendPhotos';

const drawOf = (line, plan) => ({
  prescriptionItemId: line.itemId,
  units: line.askedUnits,
  substituteProductId: line.substitute?.id,
  seen: { ...line.seen, unitsNow: plan.quantity.unitsNow },
});

/** Gives the function that sends the Dispense form, and goes on as its `ending` says: 'file', 'owe', 'setAside' or 'pay'. */
export const useFinish = patientId => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSection = useOpenSection();
  const { branch } = useWorkspace();
  const [file] = useFilePrescriptionMutation();
  const [dispense] = useDispenseMutation();
  const owe = useOweItems();
  const printLabels = usePrintLabels();
  const sendPhotos = useSendPhotos();

  return async ({ ending, paper, photos, lines }, { id, plans, overrides }) => {
    const prescription = paper && { ...paper, items: lines.flatMap(line => line.item ?? []) };

    if (ending === 'file') {
      await file({ ...prescription, patientId }).unwrap();
      navigation.goBack();
      toast(t('dispensing.filed'));
    } else if (ending === 'owe') {
      const owed = lines.map(line => ({ prescriptionItemId: line.itemId }));
      await owe({ id, patientId, prescription, lines: owed });
      navigation.goBack();
    } else {
      const order = await dispense({
        id,
        branchId: branch.id,
        patientId,
        prescription,
        lines: lines.map((line, index) => drawOf(line, plans[index])),
        scanned: lines.flatMap(line => line.packs),
        overrides,
      }).unwrap();
      printLabels(order);
      navigation.goBack();
      if (ending === 'pay') {
        openSection('Pos', { orderId: order.id });
      } else {
        toast(t('dispensing.setAsideAs', { number: order.number }));
      }
    }
    if (paper) {
      sendPhotos(paper.id, photos);
    }
  };
};
