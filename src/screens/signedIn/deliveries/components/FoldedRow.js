import { amountOfLine } from '@ambervial/domain/procurement/priceDelivery';
import { productLabel } from '@ambervial/domain/products/productLabel';
import { rowSchema } from '@ambervial/domain/schemas/deliveryForm';
import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Divider, Icon, Text, Touchable } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { space } from '../../../../styles/theme';
import { lineWords } from '../lineWords';

/** A finished row as text, which costs far less to draw than its fields. */
const FoldedRow = ({ control, index, onOpen }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useWorkspace().tenant;
  const row = useWatch({ control, name: `lines.${index}` });
  const { data: line } = rowSchema.safeParse(row);

  return (
    line && (
      <>
        <Divider />
        <Touchable onPress={() => onOpen(row.key)} style={styles.row}>
          <Column grow gap={0.5}>
            <Text bold>{productLabel(row.product)}</Text>
            <Text variant="secondary">{lineWords(line, { t, format })}</Text>
          </Column>
          <Text>{format.money(amountOfLine(line, currency))}</Text>
          <Icon name="pencil" tone="muted" />
        </Touchable>
      </>
    )
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space(6),
    paddingVertical: space(2.5),
    paddingRight: space(3),
  },
});

export default memo(FoldedRow);
