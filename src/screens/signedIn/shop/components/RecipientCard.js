import { isForSomeoneElse, RECIPIENTS } from '@ambervial/domain/orders/recipient';
import { plainDate } from '@ambervial/domain/schemas/fields';
import { useTranslation } from 'react-i18next';
import { BirthDateInput, Card, Chips, Section, Text, TextInput } from '../../../../components';
import { useOptions } from '../../../../hooks/useOptions';
import SnapshotSharing from '../../orders/components/SnapshotSharing';

/** Who the order is for. A person's health details go only with an order of their own. */
const RecipientCard = ({ cart, draft, errors }) => {
  const { t } = useTranslation();

  return (
    <Section title={t('repeats.recipient.title')}>
      <Card gap={5}>
        <Chips
          fill
          label={t('repeats.recipient.title')}
          options={useOptions('repeats.recipient', RECIPIENTS)}
          value={cart.recipient}
          onChange={recipient => cart.change({ recipient })}
        />
        {isForSomeoneElse(cart) ? (
          <>
            <TextInput
              label={t('repeats.recipient.name')}
              autoCapitalize="words"
              autoCorrect={false}
              maxLength={120}
              error={errors?.recipientName}
              value={cart.recipientName}
              onChange={recipientName => cart.change({ recipientName })}
            />
            <BirthDateInput
              label={t('repeats.recipient.dob')}
              error={errors?.recipientDob}
              value={cart.recipientDob}
              onChange={typed => cart.change({ recipientDob: plainDate.safeParse(typed).data })}
            />
          </>
        ) : (
          <>
            <Text variant="secondary">{t('repeats.recipient.selfHint')}</Text>
            <SnapshotSharing order={draft.order} saveOrder={draft.save} />
          </>
        )}
      </Card>
    </Section>
  );
};

export default RecipientCard;
