import { describeShelfLabel } from '@ambervial/domain/labels/describeShelfLabel';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, ListRow, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const ShelfLabelList = ({ products, empty, onRemove }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { tenant } = useWorkspace();

  const rowOf = product => {
    const { name, detail, price } = describeShelfLabel(product, tenant, t, format);
    return (
      <ListRow
        key={product.id}
        title={name}
        subtitle={detail}
        trailing={<Text bold>{price}</Text>}
        action={
          onRemove && (
            <IconButton
              icon="close"
              tone="muted"
              label={t('products.lines.remove', { name })}
              onPress={() => onRemove(product)}
            />
          )
        }
      />
    );
  };

  return products.length > 0 ? <Card divided>{products.map(rowOf)}</Card> : empty;
};

export default ShelfLabelList;
