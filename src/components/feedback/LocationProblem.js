import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import Button from '../controls/Button';
import Row from '../layout/Row';
import Banner from './Banner';

/** Says how to mend a `problem` that `location.locate()` gave. */
const LocationProblem = ({ problem, onRetry }) => {
  const { t } = useTranslation();
  const { openSettings } = useDevice();

  return (
    <Banner
      tone="danger"
      icon="map-marker-off"
      title={t(`pos.location.${problem}`)}
      message={t(`pos.location.${problem}Hint`)}
      action={
        <Row wrap gap={2}>
          <Button kind="secondary" label={t('common.openSettings')} onPress={openSettings} />
          <Button kind="secondary" label={t('common.retry')} onPress={onRetry} />
        </Row>
      }
    />
  );
};

export default LocationProblem;
