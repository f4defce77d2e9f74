import { isForSomeoneElse } from '@ambervial/domain/orders/recipient';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePatientQuery } from '../../../../api/patients';
import { useChooseOrderPatientMutation } from '../../../../api/repeats';
import { Banner, Button, Row } from '../../../../components';
import RecipientLine from '../../../../components/orders/RecipientLine';
import MergeDialog from '../../patients/components/MergeDialog';
import PatientCard from '../../patients/components/PatientCard';
import PatientPicker from '../../patients/components/PatientPicker';
import SimilarRecords from '../../patients/components/SimilarRecords';

const namedOn = order => {
  if (isForSomeoneElse(order)) {
    return { fullName: order.recipientName, dob: order.recipientDob };
  }
  return order.customerName && !order.patientId ? { fullName: order.customerName } : undefined;
};

/** The record that an order is checked against. A likely twin is shown too, since it may hold the allergies. */
const OrderPatient = ({ order, mayChoose, action }) => {
  const { t } = useTranslation();
  const { currentData: patient } = usePatientQuery(order.patientId ?? skipToken);
  const [choose] = useChooseOrderPatientMutation();
  const [isPicking, setPicking] = useState(false);
  const [pair, setPair] = useState();
  const isForOther = isForSomeoneElse(order);
  const pick = () => setPicking(true);

  return (
    <>
      <RecipientLine order={order} />
      {order.patientId && (
        <PatientCard patientId={order.patientId}>
          {mayChoose && patient && (
            <SimilarRecords patient={patient} onCompare={twin => setPair([patient.id, twin.id])} />
          )}
          {mayChoose && (
            <Row wrap justify="space-between">
              <Button kind="link" label={t('repeats.review.change')} onPress={pick} />
              {action}
            </Row>
          )}
        </PatientCard>
      )}
      {!order.patientId && mayChoose && (
        <Banner
          tone={isForOther ? 'caution' : 'muted'}
          icon="account-search"
          message={t(isForOther ? 'repeats.review.needsRecord' : 'repeats.review.noRecord')}
          action={<Button kind="secondary" label={t('repeats.review.choose')} onPress={pick} />}
        />
      )}
      {isPicking && (
        <PatientPicker
          currentId={order.patientId}
          suggested={namedOn(order)}
          onPick={({ id }) => choose({ orderId: order.id, patientId: id }).unwrap()}
          onClose={() => setPicking(false)}
        />
      )}
      {pair && <MergeDialog ids={pair} onClose={() => setPair(undefined)} />}
    </>
  );
};

export default OrderPatient;
