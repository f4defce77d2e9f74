import { TooLarge } from '@ambervial/domain/errors';
import { LIMITS, MEGABYTE } from '@ambervial/domain/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreviewImportMutation } from '../../../api/imports';
import {
  Banner,
  Button,
  Card,
  Column,
  EmptyState,
  IconTile,
  ListRow,
  Panes,
  Screen,
  Section,
} from '../../../components';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { colors } from '../../../styles/theme';
import RecentImports from './components/RecentImports';

const TIPS = { products: 'medication', stock: 'package-variant-closed', again: 'replay' };

const ProductImportScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { files } = useDevice();
  const [readPreview] = usePreviewImportMutation();
  const [failure, setFailure] = useState();

  const [chooseFile, isReading] = useAction(async () => {
    setFailure(undefined);
    const file = await files.pickSpreadsheet();
    if (file?.size > LIMITS.importMegabytes * MEGABYTE) {
      throw new TooLarge(undefined, { megabytes: LIMITS.importMegabytes });
    }
    if (file) {
      navigation.navigate('ImportColumns', { file, preview: await readPreview({ file }).unwrap() });
    }
  }, setFailure);

  return (
    <Screen title={t('imports.title')}>
      <Panes weights={[3, 2]}>
        <Column gap={4}>
          <Card style={styles.invitation}>
            <EmptyState
              icon="file-upload"
              title={t('imports.invitation')}
              message={t('imports.limits', {
                megabytes: LIMITS.importMegabytes,
                rows: LIMITS.importRows,
              })}
              action={
                <Button label={t('imports.chooseFile')} busy={isReading} onPress={chooseFile} />
              }
            />
          </Card>
          {failure && <Banner tone="danger" message={failure.message} />}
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

const styles = StyleSheet.create({
  invitation: { borderWidth: 2, borderStyle: 'dashed', borderColor: colors.brand },
});

export default ProductImportScreen;
