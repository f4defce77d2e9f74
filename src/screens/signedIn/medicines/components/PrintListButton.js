import { useTranslation } from 'react-i18next';
import { useShareFileMutation } from '../../../../api/files';
import { ToolButton } from '../../../../components';
import { useToday } from '../../../../hooks/useToday';

const PrintListButton = () => {
  const { t } = useTranslation();
  const [shareFile] = useShareFileMutation();
  const name = t('medicines.chart.fileName', { date: useToday() });

  return (
    <ToolButton
      icon="printer"
      label={t('medicines.print')}
      onPress={() => shareFile({ url: '/me/medicine-chart', name })}
    />
  );
};

export default PrintListButton;
