import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import Banner from './Banner';

/** What is known of a write that got no reply. */
const WriteNews = ({ news: { outcome, message }, action }) => {
  const { t } = useTranslation();
  const title = message ?? t(`common.write.${outcome}`);
  useAnnouncement(title);

  return (
    <Banner
      tone="caution"
      title={title}
      message={t(`common.write.hint.${outcome}`)}
      action={action}
    />
  );
};

export default WriteNews;
