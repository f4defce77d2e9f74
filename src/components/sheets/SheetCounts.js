import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Stat from '../display/Stat';
import Text from '../display/Text';
import Banner from '../feedback/Banner';
import Card from '../layout/Card';
import Tiles from '../layout/Tiles';

/** What importing a file would do, and what it would leave out. */
const SheetCounts = ({ texts, preview, changes, hasChanges }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { skippedSheets, headers, columns } = preview;
  const unread =
    preview.unread ?? headers.filter(header => !Object.values(columns).includes(header));

  return (
    <Card>
      {hasChanges ? (
        <Banner title={t('imports.planned')} message={t(`${texts}.ready`)} />
      ) : (
        <Banner tone="caution" title={t('imports.sheet.nothingNew')} />
      )}
      {skippedSheets.length > 0 && (
        <Banner
          tone="caution"
          message={t(`${texts}.skippedSheets`, { sheets: skippedSheets.join(', ') })}
        />
      )}
      <Tiles tileWidth={130}>
        {[...changes, 'duplicates', 'refused'].map(count => (
          <Stat
            key={count}
            label={t(`${texts}.count.${count}`)}
            value={format.number(preview[count])}
          />
        ))}
      </Tiles>
      {unread.length > 0 && (
        <Text variant="secondary">{t('imports.sheet.unread', { headers: unread.join(', ') })}</Text>
      )}
    </Card>
  );
};

export default SheetCounts;
