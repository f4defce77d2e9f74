import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const UsedReferenceBanner = ({ uses }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const describe = ({ at, allReturned, branchName, receiptNo }) =>
    t(allReturned ? 'pos.approval.useRefunded' : 'pos.approval.use', {
      when: format.recent(at),
      branchName,
      receiptNo,
    });

  return (
    <Banner
      tone="caution"
      title={t('pos.approval.usedBefore')}
      message={uses.map(describe).join('\n')}
    />
  );
};

export default UsedReferenceBanner;
