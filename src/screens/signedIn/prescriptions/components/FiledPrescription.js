import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCancelPrescriptionMutation } from '../../../../api/prescriptions';
import { Badge, Column, IconButton, Row, Text } from '../../../../components';
import ReasonDialog from '../../../../components/orders/ReasonDialog';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import FiledPhotosButton from './FiledPhotosButton';
import MoreButton from './MoreButton';

/** A prescription's heading in a patient's record, above its items. */
const FiledPrescription = ({ prescription, children }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const writes = useWorkspace().can('write', 'patients');
  const [cancel] = useCancelPrescriptionMutation();
  const [cancelling, setCancelling] = useState();
  const { id, patientId, prescriber, version, changeReason, status } = prescription;
  const isCancelled = status === 'cancelled';
  const issuedOn = format.date(prescription.issuedOn);

  const actions = [
    {
      icon: 'pencil',
      label: t('dispensing.correct.title'),
      onPress: () => navigation.navigate('CorrectPrescription', { patientId, id }),
    },
    {
      icon: 'cancel',
      label: t('dispensing.cancel.submit'),
      onPress: () => setCancelling({ prescriptionId: id, version }),
    },
  ];

  return (
    <Column gap={0}>
      <Row gap={0}>
        <Column grow gap={0.5}>
          <Text bold>{prescriber}</Text>
          <Text variant="secondary">
            {t('dispensing.paper.dates', {
              issuedOn,
              validUntil: format.date(prescription.validUntil),
            })}
          </Text>
          {changeReason && (
            <Text variant="secondary">
              {t(isCancelled ? 'dispensing.cancel.because' : 'dispensing.correct.because', {
                reason: changeReason,
              })}
            </Text>
          )}
          {prescription.twinId && <Badge tone="caution" label={t('dispensing.file.twin')} />}
        </Column>
        <FiledPhotosButton as={IconButton} prescription={prescription} />
        {writes && !isCancelled && (
          <MoreButton
            label={t('dispensing.more', { name: `${prescriber}, ${issuedOn}` })}
            title={`${prescriber}, ${issuedOn}`}
            actions={actions}
          />
        )}
      </Row>
      {children}
      {cancelling && (
        <ReasonDialog
          texts="dispensing.cancel"
          onSubmit={reason => cancel({ ...cancelling, reason })}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </Column>
  );
};

export default FiledPrescription;
