import { describeDirections } from '@ambervial/domain/prescriptions/describeDirections';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { describeUnits } from '@ambervial/domain/regimens/describe';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ANSWER_ONLY } from '../../../api/api';
import {
  useAcceptMedicineOfferMutation,
  useDismissMedicineOfferMutation,
  useMedicineOffersQuery,
} from '../../../api/repeats';
import { useDevice } from '../../../hooks/useDevice';
import { useFormat } from '../../../hooks/useFormat';
import { askToRemind } from '../../../reminders/keepReminders';
import { toast } from '../../../utils/toast';

const LOOKS = {
  new: { icon: 'medication', tone: 'info' },
  change: { icon: 'swap-horizontal', tone: 'caution' },
  replace: { icon: 'swap-horizontal', tone: 'caution' },
  stock: { icon: 'package-variant-closed', tone: 'info' },
  ask: { icon: 'package-variant-closed', tone: 'info' },
};

/** A card for each dispensed medicine that waits to be taken into the person's own list. */
export const useOfferCards = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const device = useDevice();
  const query = useMedicineOffersQuery(undefined, ANSWER_ONLY);
  const [send] = useAcceptMedicineOfferMutation();
  const [dismiss] = useDismissMedicineOfferMutation();

  const cardFor = offer => {
    const { id, kind, fingerprint } = offer;
    const names = {
      name: productLabel(offer),
      medicine: offer.medicine && productLabel(offer.medicine),
      units: offer.unit && describeUnits(offer.units, offer.unit, t, format),
    };
    const directions = describeDirections(offer, t, format);
    const remind = () => offer.regimen?.times.length > 0 && askToRemind(device);
    const remindIfSaved = failure => {
      failure.unconfirmed?.known.then(({ outcome }) => outcome === 'saved' && remind());
      throw failure;
    };
    const accept = async keepBoth => {
      const supply = await send({ id, fingerprint, keepBoth }).unwrap().catch(remindIfSaved);
      if (kind === 'ask') {
        navigation.navigate('Supply', { supply });
        return;
      }
      toast(t('repeats.offer.accepted', names));
      await remind();
    };

    return {
      key: `offer ${id}`,
      ...LOOKS[kind],
      title: t(`repeats.offer.${kind}.title`, names),
      subtitle: [
        directions && t('repeats.offer.label', { directions }),
        names.units && t('repeats.offer.received', names),
      ]
        .filter(Boolean)
        .join(' · '),
      button: { label: t(`repeats.offer.${kind}.button`), onPress: () => accept(false) },
      ...(kind === 'replace' && {
        otherButton: { label: t('repeats.offer.keepBoth'), onPress: () => accept(true) },
      }),
      onDismiss: () => dismiss({ id }),
    };
  };

  return { cards: (query.currentData ?? []).map(cardFor), queries: [query] };
};
