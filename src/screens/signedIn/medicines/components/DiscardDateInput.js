import { addDays } from '@ambervial/domain/time';
import { useTranslation } from 'react-i18next';
import { Button, DateInput, Panes, Row } from '../../../../components';
import { useToday } from '../../../../hooks/useToday';

const USUAL_DAYS = 28;

const DiscardDateInput = input => {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <Panes compact>
      <DateInput
        clearable
        label={t('medicines.discard.label')}
        hint={t('medicines.discard.hint')}
        placeholder={t('medicines.discard.none')}
        {...input}
      />
      <Row>
        <Button
          large
          kind="secondary"
          label={t('medicines.discard.inDays', { days: USUAL_DAYS })}
          onPress={() => input.onChange(addDays(today, USUAL_DAYS))}
        />
      </Row>
    </Panes>
  );
};

export default DiscardDateInput;
