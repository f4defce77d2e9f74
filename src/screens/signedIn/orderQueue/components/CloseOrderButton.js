import { isDispensing } from '@ambervial/domain/orders/orderSteps';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import ReasonDialog from '../../../../components/orders/ReasonDialog';

/** Asks for a reason, and ends the order as it stood when the button was pressed. */
const CloseOrderButton = ({ step, order, onSubmit }) => {
  const { id, number, version } = order;
  const { t } = useTranslation();
  const [seenVersion, setSeenVersion] = useState();

  return (
    <>
      <Button
        kind="danger"
        label={t(`orderQueue.${step}.button`)}
        onPress={() => setSeenVersion(version)}
      />
      {seenVersion && (
        <ReasonDialog
          texts={`orderQueue.${isDispensing(order) ? 'cancelDispensing' : step}`}
          values={{ number }}
          onSubmit={reason => onSubmit({ id, version: seenVersion, reason })}
          onClose={() => setSeenVersion(undefined)}
        />
      )}
    </>
  );
};

export default CloseOrderButton;
