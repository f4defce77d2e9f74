import { dateIn } from '@ambervial/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useApplyRepricingMutation, useUndoRepricingMutation } from '../../../../api/prices';
import { Button, ConfirmButton } from '../../../../components';
import { useToday } from '../../../../hooks/useToday';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import ShelfLabelsButton from '../../prices/components/ShelfLabelsButton';

const RepricingActions = ({ repricing }) => {
  const { id, status, lineCount, category, supplierId, method, percent, roundTo } = repricing;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useWorkspace().branch;
  const today = useToday();
  const [apply] = useApplyRepricingMutation();
  const [undo] = useUndoRepricingMutation();
  const rule = { category, supplierId, method, percent, roundTo };

  return status === 'previewed' ? (
    <>
      <Button
        kind="secondary"
        label={t('prices.changeRule')}
        onPress={() => navigation.replace('RepricingForm', { rule })}
      />
      <Button
        label={t('prices.apply')}
        disabled={lineCount === 0}
        onPress={() => apply(id).unwrap()}
      />
    </>
  ) : (
    <>
      {status === 'applied' && (
        <ConfirmButton
          kind="secondary"
          label={t('prices.putBack')}
          title={t('prices.undoTitle')}
          message={t('prices.undoMessage')}
          onConfirm={() => undo(id).unwrap()}
        />
      )}
      <ShelfLabelsButton period={{ from: dateIn(repricing.at, timeZone), to: today }} />
      <Button label={t('common.done')} onPress={navigation.goBack} />
    </>
  );
};

export default RepricingActions;
