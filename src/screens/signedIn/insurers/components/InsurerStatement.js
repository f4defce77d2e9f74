import { numberOfClaim } from '@ambervial/domain/insurance/claims';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { findClaimNumbered, findReceipt } from '../../../../api/insurers';
import { useAction } from '../../../../hooks/useAction';
import { toast } from '../../../../utils/toast';
import PaymentDialog from '../../balances/components/PaymentDialog';
import Statement from '../../balances/components/Statement';

const InsurerStatement = ({ insurerId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const [payment, setPayment] = useState();

  const showReceipt = saleId => navigation.navigate('Receipt', { saleId });
  const showClaim = async ({ reference }) => {
    const claim = await dispatch(findClaimNumbered(numberOfClaim(reference)));
    return claim
      ? navigation.navigate('Claim', { id: claim.id, insurerId })
      : toast(t('balances.elsewhere'));
  };
  const showSale = line => showReceipt(line.documentId);
  const openers = {
    sale: showSale,
    moved_out: showSale,
    moved_in: showSale,
    refund: async ({ branchId, reference }) =>
      showReceipt((await dispatch(findReceipt({ branchId, receiptNo: reference }))).id),
    payment: setPayment,
    write_off: showClaim,
    rebill: showClaim,
  };
  const [open] = useAction(line => openers[line.kind](line));

  return (
    <>
      <Statement party="insurer" partyId={insurerId} onPress={open} />
      {payment && (
        <PaymentDialog
          party="insurer"
          line={payment}
          cancelHint={t('insurers.payment.cancelHint')}
          drawerLabel={t('insurers.payment.fromDrawer')}
          onClose={() => setPayment(undefined)}
        />
      )}
    </>
  );
};

export default InsurerStatement;
