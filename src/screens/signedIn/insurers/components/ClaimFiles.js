import { useTranslation } from 'react-i18next';
import { ShareButton, ToolButton } from '../../../../components';

const ClaimFiles = ({ claim: { id, reference } }) => {
  const { t } = useTranslation();

  return ['csv', 'pdf'].map(type => (
    <ShareButton
      key={type}
      as={ToolButton}
      format={type}
      url={`/claims/${id}`}
      fileName={t('insurers.fileName', { reference, type })}
    />
  ));
};

export default ClaimFiles;
