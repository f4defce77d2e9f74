import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Text from '../display/Text';

/** Whom an order is for, where that is not its customer. */
const RecipientLine = ({ order: { recipientName: name, recipientDob } }) => {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    Boolean(name && recipientDob) && (
      <Text bold>{t('repeats.recipient.for', { name, date: format.date(recipientDob) })}</Text>
    )
  );
};

export default RecipientLine;
