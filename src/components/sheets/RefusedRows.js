import { useTranslation } from 'react-i18next';
import Text from '../display/Text';
import Card from '../layout/Card';
import ListRow from '../lists/ListRow';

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
          {t('imports.sheet.firstRefusals', { shown: refusals.length })}
        </Text>
      )}
      <Text variant="secondary">{t('imports.fixAndRepeat')}</Text>
    </>
  );
};

export default RefusedRows;
