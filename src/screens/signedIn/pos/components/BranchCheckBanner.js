import { useTranslation } from 'react-i18next';
import { Banner, Button, LocationProblem } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';

const BranchCheckBanner = ({ deviceProblem, refusal, check }) => {
  const { t } = useTranslation();
  const { name, radiusM } = useWorkspace().branch;

  if (deviceProblem) {
    return <LocationProblem problem={deviceProblem} onRetry={check} />;
  }
  return (
    refusal && (
      <Banner
        tone="danger"
        icon="map-marker-remove"
        title={t(refusal.code)}
        message={
          refusal.distanceM &&
          t('pos.branchCheck.distance', { distanceM: refusal.distanceM, name, radiusM })
        }
        action={<Button kind="secondary" label={t('pos.branchCheck.again')} onPress={check} />}
      />
    )
  );
};

export default BranchCheckBanner;
