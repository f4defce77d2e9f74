import { barcodeIn } from '@ambervial/domain/products/barcodeIn';
import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { useProductsInfiniteQuery } from '../../../../api/products';
import {
  Badge,
  Column,
  Dialog,
  EmptyState,
  ListRow,
  PagedList,
  ScanButton,
  SearchBar,
  Text,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useSearch } from '../../../../hooks/useSearch';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import StockNote from './StockNote';

/**
 * Lets staff find one product, and closes before it calls `onPick`. `params` narrow the list, as `{inStock: true}`
 * does. Products that are among `lines` already cannot be picked, nor those for which `whyNot` gives a reason.
 */
const ProductPicker = ({
  title,
  params,
  currentId,
  lines = [],
  whyNot,
  initialSearch,
  onPick,
  onClose,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { branch } = useWorkspace();
  const [q, search] = useSearch(initialSearch ?? '');
  const products = useProductsInfiniteQuery({ branchId: branch.id, ...params, q });

  const renderProduct = product => {
    const isListed = lines.some(line =>
      [line.productId, line.substituteProductId].includes(product.id),
    );
    const obstacle = isListed ? t('products.lines.listed') : whyNot?.(product);
    const pick = () => {
      onClose();
      onPick(product);
    };
    return (
      <ListRow
        title={productLabel(product)}
        subtitle={[packLabel(product), product.sku].filter(Boolean).join(' · ')}
        trailing={
          <>
            {product.rxRequired && <Badge tone="info" label={t('products.rx')} />}
            <Column gap={0.5} align="flex-end">
              <Text bold>{format.money(product.price)}</Text>
              <StockNote units={product.sellable} looseUnits={product.sellableLoose} />
            </Column>
          </>
        }
        current={product.id === currentId}
        onPress={obstacle ? undefined : pick}
      >
        {obstacle && <Badge label={obstacle} />}
      </ListRow>
    );
  };

  return (
    <Dialog fixed title={title ?? t('products.choose')} onClose={onClose}>
      <SearchBar autoFocus label={t('products.search')} {...search}>
        <ScanButton onScan={code => search.onChange(barcodeIn(code))} />
      </SearchBar>
      <PagedList
        query={products}
        empty={
          <EmptyState
            icon="magnify-close"
            title={t(q ? 'common.noMatch' : 'products.empty')}
            message={t(q ? 'products.noMatchHint' : 'products.emptyHint')}
          />
        }
        renderItem={renderProduct}
      />
    </Dialog>
  );
};

export default ProductPicker;
