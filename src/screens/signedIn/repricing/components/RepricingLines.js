import { packLabel } from '@ambervial/domain/products/packLabel';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRepricingLinesInfiniteQuery } from '../../../../api/prices';
import { PagedTable } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const columnsOf = (t, format) => [
  {
    title: t('prices.product'),
    weight: 3,
    render: ({ product }) => productLabel(product),
    detail: ({ product, oldLoosePrice, newLoosePrice }) =>
      [
        packLabel(product),
        newLoosePrice !== oldLoosePrice &&
          t('prices.looseChange', {
            from: format.money(oldLoosePrice),
            to: format.money(newLoosePrice),
          }),
      ]
        .filter(Boolean)
        .join(' · '),
  },
  { title: t('prices.before'), isNumber: true, render: line => format.money(line.oldPrice) },
  {
    title: t('prices.after'),
    isNumber: true,
    render: line => format.money(line.newPrice),
    detail: line => line.isBelowCost && t('prices.belowCost'),
    tone: line => (line.isBelowCost ? 'danger' : undefined),
  },
];

const RepricingLines = ({ id }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useRepricingLinesInfiniteQuery(id);
  const columns = useMemo(() => columnsOf(t, format), [t, format]);

  return <PagedTable query={query} columns={columns} keyOf={line => line.productId} />;
};

export default RepricingLines;
