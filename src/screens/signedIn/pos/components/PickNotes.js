import { describePicks } from '@ambervial/domain/sales/describePicks';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const PickNotes = ({ picks, isLoose }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Column gap={0} style={styles.notes}>
      {describePicks(picks, { isLoose, t, format }).map((note, index) => (
        <Text key={index} variant="secondary">
          {note}
        </Text>
      ))}
    </Column>
  );
};

const styles = StyleSheet.create({
  notes: { maxWidth: '100%' },
});

export default PickNotes;
