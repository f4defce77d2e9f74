import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components';
import PrinterCard from './components/PrinterCard';

const PrintersScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen narrow title={t('printing.title')} subtitle={t('printing.subtitle')}>
      <PrinterCard kind="receipt" icon="printer-pos" switches={['isAutomatic', 'opensDrawer']} />
      <PrinterCard kind="label" icon="label-outline" />
    </Screen>
  );
};

export default PrintersScreen;
