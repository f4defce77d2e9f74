import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../../components';

const NothingBooked = () => {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="book-open-variant"
      title={t('books.nothing')}
      message={t('reports.tryOtherDates')}
    />
  );
};

export default NothingBooked;
