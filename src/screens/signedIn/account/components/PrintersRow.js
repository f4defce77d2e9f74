import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import MenuRow from '../../workspaces/components/MenuRow';

const PrintersRow = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const printers = useSelector(state => state.printers);
  const names = ['receipt', 'label']
    .filter(kind => printers[kind])
    .map(kind => t(`printing.kind.${kind}.title`));

  return (
    <MenuRow
      icon="printer"
      title={t('printing.title')}
      subtitle={names.join(' · ') || t('printing.none')}
      onPress={() => navigation.navigate('Printers')}
    />
  );
};

export default PrintersRow;
