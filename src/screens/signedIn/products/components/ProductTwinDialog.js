import { productLabel } from '@ambervial/domain/products/productLabel';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import TwinDialog from '../../twins/components/TwinDialog';
import { describePack } from '../describePack';

/** A twin opens above the form, so what was typed is still there if it proves to be another product. */
const ProductTwinDialog = dialog => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TwinDialog
      {...dialog}
      rowOf={twin => ({ title: productLabel(twin), subtitle: describePack(twin, t) })}
      onOpen={({ id }) => navigation.push('ProductForm', { id })}
    />
  );
};

export default ProductTwinDialog;
