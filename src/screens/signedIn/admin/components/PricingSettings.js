import { smallestCoins } from '@ambervial/domain/sales/cashRounding';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeTenantMutation } from '../../../../api/tenant';
import { Card, Column, ConfirmDialog, Section, SelectInput, Toggle } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import SettingRow from './SettingRow';

const PricingSettings = ({ disabled }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, pricesIncludeTax, cashRounding } = useWorkspace().tenant;
  const [change] = useChangeTenantMutation();
  const [question, setQuestion] = useState();
  const noRounding = t('pricing.settings.noRounding');

  return (
    <Section title={t('pricing.settings.title')}>
      <Card divided>
        <Column padding={4}>
          <Toggle
            icon="tag"
            label={t('pricing.settings.addedTax')}
            hint={t('pricing.settings.addedTaxHint')}
            value={!pricesIncludeTax}
            disabled={disabled}
            onChange={isOn => setQuestion(isOn ? 'addTax' : 'includeTax')}
          />
        </Column>
        <SettingRow
          name="cashRounding"
          icon="cash"
          title={t('pricing.rounding')}
          summary={
            cashRounding
              ? t('pricing.settings.roundedTo', { coin: format.money(cashRounding) })
              : noRounding
          }
          as={SelectInput}
          label={t('pricing.settings.coin')}
          hint={t('pricing.settings.coinHint')}
          options={[
            { value: '', label: noRounding },
            ...smallestCoins(currency).map(value => ({ value, label: format.money(value) })),
          ]}
        />
      </Card>
      {question && (
        <ConfirmDialog
          kind="primary"
          title={t(`pricing.settings.${question}.title`)}
          message={t(`pricing.settings.${question}.message`)}
          confirmLabel={t(`pricing.settings.${question}.confirm`)}
          onConfirm={() => change({ pricesIncludeTax: question === 'includeTax' })}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </Section>
  );
};

export default PricingSettings;
