import { useTranslation } from 'react-i18next';
import { useRemoveOwnPairMutation } from '../../../../api/safety';
import { Badge, ConfirmButton, ListRow } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { SEVERITY_LOOKS } from '../severityLooks';

const OwnPairRow = ({ pair: { id, a, b, severity, note } }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [remove] = useRemoveOwnPairMutation();

  return (
    <ListRow
      title={t('checks.pairs.name', { a, b })}
      subtitle={note}
      action={
        can('write', 'patients') && (
          <ConfirmButton
            kind="link"
            label={t('checks.pairs.remove')}
            title={t('checks.pairs.removeTitle', { a, b })}
            message={t('checks.pairs.removeMessage')}
            onConfirm={() => remove(id).unwrap()}
          />
        )
      }
    >
      <Badge
        below
        tone={SEVERITY_LOOKS[severity].tone}
        label={t(`checks.pairs.severity.${severity}`)}
      />
    </ListRow>
  );
};

export default OwnPairRow;
