import { useTranslation } from 'react-i18next';
import { useImportRefusalsInfiniteQuery, useProductImportQuery } from '../../../api/imports';
import {
  Badge,
  Button,
  ListRow,
  PagedList,
  QueryView,
  Screen,
  ShareButton,
} from '../../../components';
import { useOpenSection } from '../../../hooks/useOpenSection';
import ImportSummary from './components/ImportSummary';

const ImportResultScreen = ({ navigation, route }) => {
  const { id } = route.params;
  const { t } = useTranslation();
  const openSection = useOpenSection();
  const query = useProductImportQuery(id);
  const { status, refused } = query.currentData ?? {};
  const hasRefusals = status === 'done' && refused > 0;
  const refusals = useImportRefusalsInfiniteQuery(id, { skip: !hasRefusals });

  return (
    <Screen
      narrow
      fixed={hasRefusals}
      title={t('imports.title')}
      subtitle={query.currentData?.fileName}
      footer={
        <>
          {hasRefusals && (
            <ShareButton
              label={t('imports.shareRefusals')}
              format="csv"
              url={`/product-imports/${id}/refusals`}
              fileName={t('imports.refusalsName')}
            />
          )}
          {status === 'failed' ? (
            <Button label={t('imports.chooseAgain')} onPress={navigation.goBack} />
          ) : (
            <Button
              kind={status === 'done' ? 'primary' : 'secondary'}
              label={t('imports.toInventory')}
              onPress={() => {
                navigation.popToTop();
                openSection('Inventory');
              }}
            />
          )}
        </>
      }
    >
      <QueryView query={query}>
        {run =>
          hasRefusals ? (
            <PagedList
              query={refusals}
              keyOf={row => String(row.line)}
              ListHeaderComponent={<ImportSummary run={run} />}
              renderItem={row => (
                <ListRow
                  title={row.name || t('imports.unnamed')}
                  subtitle={row.message}
                  trailing={<Badge label={t('imports.atLine', { line: row.line })} />}
                />
              )}
            />
          ) : (
            <ImportSummary run={run} />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default ImportResultScreen;
