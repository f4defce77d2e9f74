import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOpenCart } from '../useOpenCart';

const ChargeButton = ({ isUnanswered, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { totals } = useOpenCart();

  return (
    <Button
      large
      grow
      label={
        isUnanswered ? t('common.retry') : t('pos.charge', { total: format.money(totals.total) })
      }
      {...props}
    />
  );
};

export default ChargeButton;
