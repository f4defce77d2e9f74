import { isActive } from '@ambervial/domain/prescriptions/draws';
import { useTranslation } from 'react-i18next';
import { useMyPrescriptionsQuery } from '../../../../api/repeats';
import { Card, Column, EmptyState, QueryView, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import OfferList from './OfferList';
import PrescribedRow from './PrescribedRow';

/** What pharmacies hold on file for the person, with the repeats left. */
const PrescriptionList = () => {
  const { t } = useTranslation();
  const format = useFormat();

  const renderPaper = prescription => (
    <Card divided key={prescription.id}>
      <Column gap={0.5} padding={4}>
        <Text variant="heading">{prescription.prescriber}</Text>
        <Text variant="secondary">
          {t(isActive(prescription) ? 'repeats.list.paper' : 'repeats.list.pastPaper', {
            pharmacy: prescription.tenantName,
            issued: format.date(prescription.issuedOn),
            until: format.date(prescription.validUntil),
          })}
        </Text>
      </Column>
      {prescription.items
        .filter(item => !item.cancelled || prescription.status === 'cancelled')
        .map(item => (
          <PrescribedRow key={item.id} item={item} branchId={prescription.branchId} />
        ))}
    </Card>
  );
  const renderAll = prescriptions => {
    const past = prescriptions.filter(prescription => !isActive(prescription));
    return (
      <>
        <OfferList />
        {prescriptions.filter(isActive).map(renderPaper)}
        {past.length > 0 && (
          <Section title={t('repeats.list.past')}>{past.map(renderPaper)}</Section>
        )}
      </>
    );
  };

  return (
    <QueryView query={useMyPrescriptionsQuery()}>
      {prescriptions =>
        prescriptions.length > 0 ? (
          renderAll(prescriptions)
        ) : (
          <EmptyState
            icon="file-document"
            title={t('repeats.list.empty')}
            message={t('repeats.list.emptyHint')}
          />
        )
      }
    </QueryView>
  );
};

export default PrescriptionList;
