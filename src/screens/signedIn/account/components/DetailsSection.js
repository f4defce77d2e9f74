import { useTranslation } from 'react-i18next';
import { Card, Column, DetailRow, IconTile, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import MenuRow from '../../workspaces/components/MenuRow';
import DetailsDialog from './DetailsDialog';

const DetailsSection = ({ isPersonal }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { fullName, email, phone, dob, sex, allergies } = useWorkspace().profile;

  return (
    <Section title={t('account.details')}>
      <Card divided>
        <MenuRow
          isPrivate
          leading={<IconTile icon="account" />}
          title={fullName}
          subtitle={email}
          trailing={
            <Text bold tone="brand">
              {t('common.edit')}
            </Text>
          }
          opens={DetailsDialog}
        />
        {isPersonal && (
          <Column padding={4}>
            <DetailRow label={t('account.phone')} value={phone} />
            <DetailRow label={t('account.dob')} value={dob && format.date(dob)} />
            <DetailRow label={t('account.sex')} value={sex && t(`account.sexes.${sex}`)} />
            <DetailRow label={t('account.allergies')} value={allergies} />
          </Column>
        )}
      </Card>
    </Section>
  );
};

export default DetailsSection;
