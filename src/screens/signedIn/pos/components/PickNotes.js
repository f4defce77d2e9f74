import { describePicks } from '@ambervial/domain/sales/describePicks';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const PickNotes = ({ picks, isLoose }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Column gap={0}>
      {describePicks(picks, { isLoose, t, format }).map((note, index) => (
        <Text key={index} variant="secondary">
          {note}
        </Text>
      ))}
    </Column>
  );
};

export default PickNotes;
