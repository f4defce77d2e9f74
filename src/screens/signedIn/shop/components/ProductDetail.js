import { packLabel } from '@ambervial/domain/products/packLabel';
import { exactGrossOf, grossOf } from '@ambervial/domain/sales/priceSale';
import { termsOf } from '@ambervial/domain/sales/termsOf';
import { useTranslation } from 'react-i18next';
import { Banner, Column, DetailRow, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import BackInStockButton from '../../notices/components/BackInStockButton';
import AvailabilityBadge from './AvailabilityBadge';
import ProductPicture from './ProductPicture';

const ProductDetail = ({ product, pharmacy }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const describeLoosePrice = () => {
    const one = { ...termsOf(product, pharmacy.currency), looseQty: 1 };
    const price = grossOf(one, pharmacy.currency);
    return t(exactGrossOf(one).eq(price) ? 'shop.loose.each' : 'shop.loose.aboutEach', {
      price: format.money(price, pharmacy.currency),
    });
  };
  const packPrice = format.money(product.price, pharmacy.currency);
  const facts = [
    [t('shop.product.pack'), packLabel(product)],
    [t('shop.loose.sold'), product.sellLoose && describeLoosePrice()],
    [t('products.field.genericName'), product.genericName],
    [t('products.field.category'), product.category],
  ];

  return (
    <>
      <ProductPicture product={product} height={product.photoId ? 200 : 96} />
      <Row wrap justify="space-between">
        <Text variant="figure">
          {pharmacy.pricesIncludeTax === false
            ? t('pricing.plusTax', { price: packPrice })
            : packPrice}
        </Text>
        <AvailabilityBadge product={product} />
      </Row>
      <Column gap={2}>
        {facts
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <DetailRow key={label} label={label} value={value} />
          ))}
      </Column>
      {product.rxRequired && (
        <Banner
          icon="file-document"
          title={t('shop.product.rx')}
          message={t('shop.product.rxHint')}
        />
      )}
      {product.availability === 'out' && (
        <>
          <Text tone="muted">{t('shop.product.outHint')}</Text>
          <BackInStockButton branchId={pharmacy.id} productId={product.id} />
        </>
      )}
    </>
  );
};

export default ProductDetail;
