import { COLORS } from '@ambervial/domain/schemas/medicines';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Row, Text, Touchable } from '../../../../components';
import { looksOf } from '../../../../components/regimens/medicineLooks';
import MedicineTile from '../../../../components/regimens/MedicineTile';
import { colors, radii } from '../../../../styles/theme';

const ColorInput = ({ label, value, onChange }) => {
  const { t } = useTranslation();
  const unit = useWatch({ name: 'unit' });
  const isChosen = color => looksOf({ unit, color }).tone === looksOf({ unit, color: value }).tone;

  return (
    <Column gap={2}>
      <Text variant="secondary">{label}</Text>
      <Row wrap gap={1} role="radiogroup" aria-label={label}>
        {COLORS.map(color => (
          <Touchable
            key={color}
            role="radio"
            label={t(`medicines.color.${color}`)}
            aria-checked={isChosen(color)}
            onPress={() => onChange(color)}
            style={[styles.swatch, isChosen(color) && styles.chosen]}
          >
            <MedicineTile unit={unit} color={color} size={48} />
          </Touchable>
        ))}
      </Row>
    </Column>
  );
};

const styles = StyleSheet.create({
  swatch: { padding: 2, borderWidth: 2, borderRadius: radii.card + 4, borderColor: colors.clear },
  chosen: { borderColor: colors.text },
});

export default ColorInput;
