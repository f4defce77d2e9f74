import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ToolButton } from '../../../../components';

/** With a `period`, it opens on the products that were repriced then. */
const ShelfLabelsButton = ({ period }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ToolButton
      icon="printer"
      label={t('printing.shelf.title')}
      onPress={() => navigation.navigate('ShelfLabels', { period })}
    />
  );
};

export default ShelfLabelsButton;
