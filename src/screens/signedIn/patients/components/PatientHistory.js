import { describeQuantity, isNothing } from '@ambervial/domain/stock/quantity';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { usePatientHistoryInfiniteQuery } from '../../../../api/patients';
import {
  Badge,
  Button,
  Column,
  FigureRow,
  IconButton,
  QueryView,
  Section,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { usePrintLabels } from '../../labels/usePrintLabels';

const Visit = ({ visit: { at, branchName, receiptNo, orderId, items } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const printLabels = usePrintLabels();
  const source = [format.recent(at), branchName, t('patients.history.receipt', { receiptNo })];

  return items.map((item, position) => {
    const returned = { qty: item.returnedQty, looseQty: item.returnedLooseQty };
    return (
      <FigureRow
        key={position}
        title={item.name}
        subtitle={source.join(' · ')}
        figure={`× ${describeQuantity(item, t)}`}
      >
        {!isNothing(returned) && (
          <Badge
            label={t('patients.history.returned', { quantity: describeQuantity(returned, t) })}
          />
        )}
        {item.hasLabel && (
          <IconButton
            icon="printer-outline"
            tone="muted"
            label={t('labels.printOf', { name: item.name })}
            onPress={() => printLabels({ id: orderId }, item.productId)}
          />
        )}
      </FigureRow>
    );
  });
};

const PatientHistory = ({ patientId }) => {
  const { t } = useTranslation();
  const history = usePatientHistoryInfiniteQuery(patientId);

  return (
    <Section gap={2} title={t('patients.history.title')}>
      <QueryView quiet query={history}>
        {data => (
          <Column gap={0}>
            {itemsOf(data).map(visit => (
              <Visit key={visit.id} visit={visit} />
            ))}
            {itemsOf(data).length === 0 && <Text tone="muted">{t('patients.history.empty')}</Text>}
          </Column>
        )}
      </QueryView>
      {history.hasNextPage && (
        <Button kind="link" label={t('common.loadMore')} onPress={history.fetchNextPage} />
      )}
    </Section>
  );
};

export default PatientHistory;
