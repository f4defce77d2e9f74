import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ShareButton, ToolButton } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

/** The buttons for Inventory's title bar. */
const ProductActions = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { can } = useWorkspace();

  return (
    <>
      <ShareButton
        label={t('products.export')}
        format="csv"
        url="/products/export"
        fileName={t('products.exportName')}
      />
      {can('write', 'inventory') && (
        <>
          <ToolButton
            icon="file-upload"
            label={t('products.import')}
            onPress={() => navigation.navigate('ProductImport')}
          />
          <ToolButton
            kind="primary"
            icon="plus"
            label={t('products.add')}
            onPress={() => navigation.navigate('ProductForm')}
          />
        </>
      )}
    </>
  );
};

export default ProductActions;
