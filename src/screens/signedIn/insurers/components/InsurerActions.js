import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import NewClaimDialog from './NewClaimDialog';
import ReceiveDialog from './ReceiveDialog';

/** What Finance does with an insurer, as Buttons or `as` another kind. */
const InsurerActions = ({ insurer, as: Action = Button, ...look }) => {
  const { t } = useTranslation();
  const [dialog, setDialog] = useState();
  const iconOf = name => (Action === Button ? undefined : name);
  const dialogProps = { insurer, onClose: () => setDialog(undefined) };

  return (
    <>
      <Action
        {...look}
        kind="secondary"
        icon={iconOf('cash')}
        label={t('insurers.payment.record')}
        onPress={() => setDialog('payment')}
      />
      <Action
        {...look}
        kind={insurer.unclaimed > 0 ? 'primary' : 'secondary'}
        icon={iconOf('plus')}
        label={t('insurers.claim.new')}
        onPress={() => setDialog('claim')}
      />
      {dialog === 'payment' && <ReceiveDialog {...dialogProps} />}
      {dialog === 'claim' && <NewClaimDialog {...dialogProps} />}
    </>
  );
};

export default InsurerActions;
