import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../../api/api';
import { Button } from '../../../../components';
import { useReviewQueue } from '../useReviewQueue';

const NextReviewButton = ({ after }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const next = itemsOf(useReviewQueue().currentData).find(({ id }) => id !== after.id);

  return next ? (
    <Button
      icon="arrow-right"
      label={t('review.next')}
      onPress={() => navigation.setParams({ id: next.id })}
    />
  ) : (
    <Button label={t('review.backToQueue')} onPress={navigation.goBack} />
  );
};

export default NextReviewButton;
