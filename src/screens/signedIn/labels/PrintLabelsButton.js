import { hasLabels } from '@ambervial/domain/labels/labelledLines';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { usePrintLabels } from './usePrintLabels';

const PrintLabelsButton = ({ order }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const printLabels = usePrintLabels();

  return (
    can('read', 'patients') &&
    hasLabels(order) && (
      <Button
        kind="secondary"
        icon="printer"
        label={t('labels.print')}
        onPress={() => printLabels(order)}
      />
    )
  );
};

export default PrintLabelsButton;
