import { useTranslation } from 'react-i18next';
import { Card, ListRow, Text } from '../../../../components';

const RefusedRows = ({ refusals, refused }) => {
  const { t } = useTranslation();

  return (
    <>
      <Card divided>
        {refusals.map(({ line, message }) => (
          <ListRow key={line} title={t('imports.atLine', { line })} subtitle={message} />
        ))}
      </Card>
      {refused > refusals.length && (
        <Text variant="secondary">
          {t('health.import.firstRefusals', { shown: refusals.length })}
        </Text>
      )}
      <Text variant="secondary">{t('imports.fixAndRepeat')}</Text>
    </>
  );
};

export default RefusedRows;
