import { useTranslation } from 'react-i18next';
import { Banner, IconButton } from '../../../../components';
import OtherBranches from './OtherBranches';

const NotAddedBanner = ({ message, shortId, onDismiss }) => {
  const { t } = useTranslation();

  return (
    <>
      <Banner
        tone="danger"
        title={t('pos.notAdded')}
        message={message}
        action={
          <IconButton icon="close" tone="danger" label={t('pos.dismiss')} onPress={onDismiss} />
        }
      />
      {shortId && <OtherBranches productId={shortId} />}
    </>
  );
};

export default NotAddedBanner;
