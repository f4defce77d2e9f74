import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import ReasonDialog from '../../../../components/orders/ReasonDialog';

const CloseOrderButton = ({ step, number, onSubmit }) => {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);

  return (
    <>
      <Button
        kind="danger"
        label={t(`orderQueue.${step}.button`)}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ReasonDialog
          texts={`orderQueue.${step}`}
          values={{ number }}
          onSubmit={onSubmit}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default CloseOrderButton;
