import { useTranslation } from 'react-i18next';
import { useUndoOutcomeMutation } from '../../../../api/followUps';
import { toast, toastError } from '../../../../utils/toast';

export const useUndoOutcome = () => {
  const { t } = useTranslation();
  const [undo] = useUndoOutcomeMutation();

  return id =>
    undo(id)
      .unwrap()
      .then(() => toast(t('followUp.undone')), toastError);
};
