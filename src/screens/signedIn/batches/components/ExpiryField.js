import { expiry } from '@ambervial/domain/schemas/stock';
import { doubtExpiry } from '@ambervial/domain/stock/doubtExpiry';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';

/** An expiry typed as the pack prints it. The hint says which date that was read as, and an unlikely one is questioned. */
const ExpiryField = ({ name, ...props }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { data: date } = expiry.safeParse(useWatch({ name }));
  const { setValue } = useFormContext();
  const doubt = date && doubtExpiry(date, today);
  const reading =
    date &&
    t(date < today ? 'inventory.field.expired' : 'inventory.field.sellsThrough', {
      date: format.date(date),
    });

  return (
    <Column gap={1}>
      <Field
        name={name}
        kind="code"
        keyboardType="numbers-and-punctuation"
        label={t('inventory.field.expiry')}
        placeholder={t('inventory.field.expiryFormat')}
        hint={reading}
        {...props}
      />
      {doubt && (
        <Text variant="secondary" tone="caution" bold role="alert">
          {t('inventory.field.farOff', { years: doubt.years })}
        </Text>
      )}
      {doubt?.meant && (
        <Button
          kind="secondary"
          label={t('inventory.field.useDate', { date: format.date(doubt.meant) })}
          onPress={() => setValue(name, doubt.meant, { shouldDirty: true, shouldValidate: true })}
        />
      )}
    </Column>
  );
};

export default ExpiryField;
