import { useTranslation } from 'react-i18next';
import { Banner } from '../../../../components';
import { lotsWords } from '../lotsWords';

/** Tells whoever is putting stock away which of its `lots` are recalled, if any. */
const RecalledLotsBanner = ({ lots }) => {
  const { t } = useTranslation();

  return (
    lots.length > 0 && (
      <Banner
        tone="danger"
        icon="alert-octagon"
        title={t('recalls.arrival.title', lotsWords(lots))}
        message={t('recalls.arrival.advice')}
      />
    )
  );
};

export default RecalledLotsBanner;
