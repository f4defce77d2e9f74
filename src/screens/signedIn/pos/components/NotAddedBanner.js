import { useTranslation } from 'react-i18next';
import { Banner, IconButton } from '../../../../components';

const NotAddedBanner = ({ message, onDismiss }) => {
  const { t } = useTranslation();

  return (
    <Banner
      tone="danger"
      title={t('pos.notAdded')}
      message={message}
      action={
        <IconButton icon="close" tone="danger" label={t('pos.dismiss')} onPress={onDismiss} />
      }
    />
  );
};

export default NotAddedBanner;
