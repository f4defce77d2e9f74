import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { useRecallCustomersInfiniteQuery } from '../../../../api/recalls';
import { Badge, Button, FigureGroup, FigureRow, QueryView } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const RecallCustomers = ({ recallId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const customers = useRecallCustomersInfiniteQuery(recallId);

  return (
    <FigureGroup title={t('recalls.told')}>
      <QueryView quiet query={customers}>
        {data =>
          itemsOf(data).map(({ id, name, phone, email, readAt, mailRefused }) => (
            <FigureRow key={id} title={name} subtitle={phone ?? email}>
              {readAt ? (
                <Badge tone="good" label={t('recalls.readOn', { date: format.dayMonth(readAt) })} />
              ) : (
                <Badge
                  tone={mailRefused ? 'danger' : 'caution'}
                  label={t(mailRefused ? 'recalls.mailRefused' : 'recalls.unread')}
                />
              )}
            </FigureRow>
          ))
        }
      </QueryView>
      {customers.hasNextPage && (
        <Button kind="link" label={t('common.loadMore')} onPress={customers.fetchNextPage} />
      )}
    </FigureGroup>
  );
};

export default RecallCustomers;
