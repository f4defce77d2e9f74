import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Banner, Button, Dialog } from '../../../../components';
import AlertList from '../../safety/components/AlertList';
import NotChecked from '../../safety/components/NotChecked';
import { useCartChecks } from '../useCartChecks';

/** Checks a cart against its patient's record. A pharmacist sees the alerts, and anyone else is told to ask one. */
const CartAlerts = ({ cart, onChecked, onClose }) => {
  const { t } = useTranslation();
  const { patient, order } = cart;
  const { seesAlerts, checks, verdict, isClear, needsPharmacist, isFetching } = useCartChecks(cart);
  const { askPharmacist } = verdict.currentData ?? {};
  const needsPharmacistAtTill = Boolean(order) && needsPharmacist;

  const goOn = useLatestCallback(() =>
    onChecked({ overrides: checks.overrides, isClear, despiteAlert: needsPharmacist }),
  );
  useEffect(() => {
    if (isClear) {
      goOn();
    }
  }, [isClear, goOn]);

  if (isClear || checks.isWaiting || verdict.isLoading) {
    return null;
  }
  return (
    <Dialog
      title={t('checks.till.title', { name: patient.fullName })}
      onClose={onClose}
      footer={
        <>
          <Button kind="secondary" label={t('checks.till.back')} onPress={onClose} />
          {!needsPharmacistAtTill && (
            <Button
              label={t(askPharmacist ? 'checks.till.agreed' : 'common.continue')}
              disabled={isFetching || checks.unanswered.length > 0}
              onPress={goOn}
            />
          )}
        </>
      }
    >
      {askPharmacist && (
        <Banner
          tone="caution"
          title={t('checks.refusal.askPharmacist')}
          message={needsPharmacistAtTill ? t('checks.till.pharmacistHandsOver') : undefined}
        />
      )}
      <AlertList checks={checks} />
      <NotChecked checks={seesAlerts ? checks : verdict} />
    </Dialog>
  );
};

export default CartAlerts;
