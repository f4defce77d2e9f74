import { productLabel } from '@ambervial/domain/products/productLabel';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, FieldNote, IconButton, Row, Stepper } from '../../../../components';
import FigureGroup from '../../inventory/components/FigureGroup';
import FigureRow from '../../inventory/components/FigureRow';
import ProductPicker from '../../products/components/ProductPicker';

const TransferLinesInput = ({ value: lines, onChange, error }) => {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);

  const add = product => {
    if (!lines.some(line => line.productId === product.id)) {
      onChange([
        ...lines,
        { productId: product.id, name: productLabel(product), sellable: product.sellable, qty: 1 },
      ]);
    }
  };

  return (
    <Column>
      <FigureGroup title={t('inventory.transfer.contents')}>
        <FieldNote error={error} hint={t('inventory.transfer.linesHint')} />
        {lines.map(line => (
          <FigureRow
            key={line.productId}
            title={line.name}
            subtitle={t('products.inStock', { units: line.sellable })}
          >
            <Row gap={0}>
              <Stepper
                name={line.name}
                min={1}
                max={line.sellable}
                value={line.qty}
                onChange={qty =>
                  onChange(lines.map(other => (other === line ? { ...line, qty } : other)))
                }
              />
              <IconButton
                icon="close"
                tone="muted"
                label={t('inventory.transfer.remove', { name: line.name })}
                onPress={() => onChange(lines.filter(other => other !== line))}
              />
            </Row>
          </FigureRow>
        ))}
      </FigureGroup>
      <Button
        kind="secondary"
        icon="add"
        label={t('inventory.transfer.addLine')}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <ProductPicker params={{ inStock: true }} onPick={add} onClose={() => setPicking(false)} />
      )}
    </Column>
  );
};

export default TransferLinesInput;
