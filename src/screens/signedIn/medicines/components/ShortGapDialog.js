import { daysBetween } from '@ambervial/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceInput, Dialog, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

/** Asks whether new days begin with a `gap` that is short. `onAnswer` gets `{allowShortGap}`, or nothing on Cancel. */
const ShortGapDialog = ({ gap: { last, soon, later }, endDate, onAnswer }) => {
  const { t } = useTranslation();
  const { longDay } = useFormat();
  const [allowShortGap, setAllowShortGap] = useState(false);
  const cancel = () => onAnswer(undefined);

  return (
    <Dialog
      title={t('medicines.shortGap.title')}
      onClose={cancel}
      footer={
        <>
          <Button kind="secondary" label={t('common.cancel')} onPress={cancel} />
          <Button label={t('common.save')} onPress={() => onAnswer({ allowShortGap })} />
        </>
      }
    >
      <Text>
        {t('medicines.shortGap.message', {
          last: longDay(last),
          soon: longDay(soon),
          count: daysBetween(last, soon),
        })}
      </Text>
      <ChoiceInput
        label={t('medicines.nextDose')}
        options={[
          {
            value: false,
            label: endDate && endDate < later ? t('medicines.shortGap.none') : longDay(later),
          },
          { value: true, label: longDay(soon) },
        ]}
        value={allowShortGap}
        onChange={setAllowShortGap}
      />
    </Dialog>
  );
};

export default ShortGapDialog;
