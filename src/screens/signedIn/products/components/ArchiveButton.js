import { productLabel } from '@ambervial/domain/products/productLabel';
import { useTranslation } from 'react-i18next';
import { useChangeProductMutation } from '../../../../api/products';
import { Button, ConfirmButton } from '../../../../components';

/** Takes a product off sale, or puts an archived one back. */
const ArchiveButton = ({ product }) => {
  const { t } = useTranslation();
  const [change] = useChangeProductMutation();
  const flip = () => change({ id: product.id, archived: !product.archived });

  return product.archived ? (
    <Button kind="secondary" icon="archive-arrow-up" label={t('products.restore')} onPress={flip} />
  ) : (
    <ConfirmButton
      kind="secondary"
      icon="archive-arrow-down"
      label={t('products.archive')}
      title={t('products.archiveTitle', { name: productLabel(product) })}
      message={t('products.archiveMessage')}
      onConfirm={flip}
    />
  );
};

export default ArchiveButton;
