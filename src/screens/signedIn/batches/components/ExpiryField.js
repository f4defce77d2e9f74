import { expiry } from '@ambervial/domain/schemas/stock';
import { doubtExpiry } from '@ambervial/domain/stock/doubtExpiry';
import { typedExpiry } from '@ambervial/domain/stock/typedExpiry';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Field, Text, TextInput } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useToday } from '../../../../hooks/useToday';

/** Rewords a date that was scanned, stored or read from a file, but never what is being typed. */
const ExpiryInput = ({ value, onChange, ...props }) => {
  const { i18n } = useTranslation();
  const [typed, setTyped] = useState();
  const type = text => {
    setTyped(text);
    onChange(text);
  };

  return (
    <TextInput
      value={value === typed ? typed : typedExpiry(value ?? '', i18n.resolvedLanguage)}
      onChange={type}
      {...props}
    />
  );
};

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
        as={ExpiryInput}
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
