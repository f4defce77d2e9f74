import { useTranslation } from 'react-i18next';
import { Badge } from '../../../../components';

const UsesAppBadge = ({ patient }) => {
  const { t } = useTranslation();
  return patient.usesApp ? <Badge tone="info" label={t('patients.usesApp')} /> : null;
};

export default UsesAppBadge;
