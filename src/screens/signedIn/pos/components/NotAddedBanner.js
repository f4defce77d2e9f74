import { useTranslation } from 'react-i18next';
import { Banner, IconButton } from '../../../../components';
import OtherBranches from './OtherBranches';

const NotAddedBanner = ({ refusals, onDismiss }) => {
  const { t } = useTranslation();
  const { shortId } = refusals.at(-1);

  return (
    <>
      <Banner
        tone="danger"
        title={t('pos.notAdded')}
        message={refusals.map(refusal => refusal.message).join('\n')}
        action={
          <IconButton icon="close" tone="danger" label={t('pos.dismiss')} onPress={onDismiss} />
        }
      />
      {shortId && <OtherBranches productId={shortId} />}
    </>
  );
};

export default NotAddedBanner;
