import { describeDirections } from '@ambervial/domain/prescriptions/describeDirections';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Row, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { colors, radii } from '../../../../styles/theme';
import FiledPhotosButton from '../../prescriptions/components/FiledPhotosButton';
import { describePaper } from '../../prescriptions/describePaper';
import { describeSupplies } from '../../prescriptions/describeSupplies';
import { quantityLabel } from '../../prescriptions/quantityLabel';

/** What an item on file says, which only a correction changes. */
const RepeatSummary = ({ plan: { item, due }, namesPaper }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const directions = describeDirections(item, t, format);

  return (
    <Row padding={3} style={styles.summary}>
      <Column grow gap={0.5}>
        {directions ? <Text>{directions}</Text> : null}
        <Text variant="secondary">{describeSupplies(item, t, format)}</Text>
        {namesPaper && (
          <Text variant="secondary">{describePaper(item.prescription, t, format)}</Text>
        )}
      </Column>
      {namesPaper && item.prescription.photos.length > 0 && (
        <FiledPhotosButton as={IconButton} prescription={item.prescription} />
      )}
      <Column accessible gap={0} align="flex-end">
        <Text variant="heading">{format.number(due)}</Text>
        <Text variant="secondary">
          {item.owedUnits > 0 ? t('dispensing.line.stillOwed') : quantityLabel(item.product, t)}
        </Text>
      </Column>
    </Row>
  );
};

const styles = StyleSheet.create({
  summary: { borderRadius: radii.card, backgroundColor: colors.page },
});

export default RepeatSummary;
