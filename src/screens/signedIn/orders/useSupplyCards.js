import { isCounted } from '@ambervial/domain/medicines/homeStock';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { medicineFrom } from '@ambervial/domain/refills/medicineFrom';
import { supplyState } from '@ambervial/domain/refills/supplies';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ANSWER_ONLY } from '../../../api/api';
import {
  useDismissSupplyMutation,
  useSuppliesQuery,
  useUndoSupplyMutation,
} from '../../../api/refills';
import { useFormat } from '../../../hooks/useFormat';
import { toast } from '../../../utils/toast';
import { useMedicines } from '../medicines/useMedicines';

const LOOKS = {
  added: { icon: 'check-circle', tone: 'good' },
  substitute: { icon: 'swap-horizontal', tone: 'caution' },
  known: { icon: 'package-variant-closed', tone: 'info' },
  new: { icon: 'medication', tone: 'info' },
};

/** A card for each thing that an order brought home. Without an order, those that Today tells of. */
export const useSupplyCards = orderId => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { medicines } = useMedicines();
  const query = useSuppliesQuery(orderId, ANSWER_ONLY);
  const [undo] = useUndoSupplyMutation();
  const [dismiss] = useDismissSupplyMutation();

  /** With no count to add to, there is nothing to ask or undo. */
  const arrivalCard = (supply, medicine) => ({
    key: `supply-${supply.id}`,
    ...LOOKS.added,
    title: t('orders.supply.received', { product: productLabel(supply) }),
    subtitle: t(medicine.discardOn ? 'medicines.discard.onArrival' : 'medicines.notCounted'),
    action: {
      label: t('common.edit'),
      onPress: () => navigation.navigate('MedicineForm', { id: medicine.id }),
    },
    button: { label: t('common.done'), onPress: () => dismiss({ id: supply.id }) },
  });

  const cardFor = supply => {
    const { id, medicine } = supply;
    const state = supplyState(supply);
    const own = medicines.find(candidate => candidate.id === supply.medicineId);
    if (own && !isCounted(own) && state !== 'substitute') {
      return arrivalCard(supply, own);
    }
    const names = {
      product: productLabel(supply),
      medicine: medicine && productLabel(medicine),
      units: state === 'added' && describeUnits(supply.addedUnits, medicine.unit, t, format),
    };
    const takeBack = async () => {
      await undo({ id }).unwrap();
      toast(t('orders.supply.undone', names));
    };
    const ask = () =>
      medicines.length > 0 || !supply.hasPackSize
        ? navigation.navigate('Supply', { supply })
        : navigation.navigate('MedicineForm', { prefill: medicineFrom(supply) });

    const action = {
      label: t(`orders.supply.${state}.button`),
      onPress: state === 'added' ? takeBack : ask,
    };
    const onDismiss = () => dismiss({ id });
    // People tap a card's main button to be done with it, so that must never be Undo.
    const buttons =
      state === 'added'
        ? { button: { label: t('common.done'), onPress: onDismiss }, otherButton: action }
        : { button: action, onDismiss };

    return {
      key: `supply-${id}`,
      ...LOOKS[state],
      title: t(`orders.supply.${state}.title`, names),
      subtitle: t(`orders.supply.${state}.hint`, names),
      action,
      ...buttons,
    };
  };

  return { cards: (query.currentData ?? []).map(cardFor), query };
};
