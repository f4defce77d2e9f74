import { SHARING_FLAGS } from '@ambervial/domain/programs/sharing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeEnrollmentMutation } from '../../../../api/health';
import { Banner, Column, ConfirmDialog, Icon, Row, Text } from '../../../../components';

const TERMS = { what: 'eye-outline', who: 'account-lock', record: 'link-variant', stop: 'cancel' };

/** Says what sharing a program's `subject` means, before it starts. */
const SharingDialog = ({ result: { program, enrollment }, subject, pharmacy, onClose }) => {
  const { t } = useTranslation();
  const [change] = useChangeEnrollmentMutation();
  // The pharmacy may be changed on another device while this is being read.
  const [shown] = useState(pharmacy);
  const words = {
    context: subject === 'readings' ? program : subject,
    pharmacy: t('shop.pharmacy.name', { replace: shown }),
  };

  return (
    <ConfirmDialog
      kind="primary"
      title={t(`sharing.${subject}.ask`)}
      confirmLabel={t('sharing.confirm')}
      onConfirm={() =>
        change({ id: enrollment.id, [SHARING_FLAGS[subject]]: true, homeBranchId: shown.id })
      }
      onClose={onClose}
    >
      {Object.entries(TERMS).map(([term, icon]) => (
        <Row key={term} align="flex-start">
          <Icon name={icon} tone="brand" />
          <Column grow gap={0.5}>
            <Text bold>{t(`sharing.terms.${term}.title`)}</Text>
            <Text>{t(`sharing.terms.${term}.text`, words)}</Text>
          </Column>
        </Row>
      ))}
      <Banner tone="caution" message={t('sharing.notWatched')} />
    </ConfirmDialog>
  );
};

export default SharingDialog;
