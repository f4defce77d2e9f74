import { LIMITS } from '@ambervial/domain/limits';
import { useTranslation } from 'react-i18next';
import { usePreviewReadingsMutation } from '../../../api/readingImports';
import {
  Card,
  Column,
  IconTile,
  ListRow,
  Panes,
  Screen,
  Section,
  SheetInvitation,
} from '../../../components';
import PastImports from './import/PastImports';

const TIPS = { app: 'cellphone', sheet: 'table', again: 'replay' };

const ReadingImportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [readPreview] = usePreviewReadingsMutation();

  const review = async file =>
    navigation.navigate('ReadingImportReview', {
      file,
      preview: await readPreview({ file }).unwrap(),
    });

  return (
    <Screen title={t('health.import.title')}>
      <Panes weights={[3, 2]}>
        <Column gap={4}>
          <SheetInvitation
            title={t('health.import.invitation')}
            message={t('health.import.limits', {
              megabytes: LIMITS.importMegabytes,
              rows: LIMITS.importRows,
            })}
            onPick={review}
          />
          <PastImports />
        </Column>
        <Section title={t('health.import.tipsTitle')}>
          <Card divided>
            {Object.entries(TIPS).map(([tip, icon]) => (
              <ListRow
                key={tip}
                leading={<IconTile icon={icon} size={44} />}
                title={t(`health.import.tip.${tip}`)}
                subtitle={t(`health.import.tip.${tip}Hint`)}
              />
            ))}
          </Card>
        </Section>
      </Panes>
    </Screen>
  );
};

export default ReadingImportScreen;
