import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSuppliedProductsInfiniteQuery } from '../../../../api/suppliers';
import { EmptyState, PagedTable } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const SuppliedProducts = ({ supplierId }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();

  const columns = useMemo(() => {
    const cost = name => ({
      title: t(`suppliers.${name}`),
      isNumber: true,
      render: product => format.unitCost(product[name]),
    });
    return [
      {
        title: t('suppliers.column.product'),
        weight: 1.6,
        render: productLabel,
        detail: packLabel,
      },
      {
        title: t('suppliers.deliveredOn'),
        isMinor: true,
        render: product => format.date(product.deliveredOn),
      },
      { ...cost('listCost'), isMinor: true },
      cost('lastCost'),
    ];
  }, [t, format]);

  return (
    <PagedTable
      query={useSuppliedProductsInfiniteQuery(supplierId)}
      columns={columns}
      onPress={product => navigation.navigate('Delivery', { id: product.deliveryId })}
      empty={
        <EmptyState
          icon="package-variant"
          title={t('suppliers.noProducts')}
          message={t('suppliers.noProductsHint')}
        />
      }
    />
  );
};

export default SuppliedProducts;
