import { LIMITS } from '@ambervial/domain/limits';
import { useTranslation } from 'react-i18next';
import { usePreviewImportMutation } from '../../../api/imports';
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
import RecentImports from './components/RecentImports';

const TIPS = { products: 'medication', stock: 'package-variant-closed', again: 'replay' };

const ProductImportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [readPreview] = usePreviewImportMutation();

  const showColumns = async file =>
    navigation.navigate('ImportColumns', { file, preview: await readPreview({ file }).unwrap() });

  return (
    <Screen title={t('imports.title')}>
      <Panes weights={[3, 2]}>
        <Column gap={4}>
          <SheetInvitation
            title={t('imports.invitation')}
            message={t('imports.limits', {
              megabytes: LIMITS.importMegabytes,
              rows: LIMITS.importRows,
            })}
            onPick={showColumns}
          />
          <RecentImports />
        </Column>
        <Section title={t('imports.tipsTitle')}>
          <Card divided>
            {Object.entries(TIPS).map(([tip, icon]) => (
              <ListRow
                key={tip}
                leading={<IconTile icon={icon} size={44} />}
                title={t(`imports.tip.${tip}`)}
                subtitle={t(`imports.tip.${tip}Hint`)}
              />
            ))}
          </Card>
        </Section>
      </Panes>
    </Screen>
  );
};

export default ProductImportScreen;
