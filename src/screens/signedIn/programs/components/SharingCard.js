import { isActive } from '@ambervial/domain/programs/programs';
import { SHARING_FLAGS } from '@ambervial/domain/programs/sharing';
import { useTranslation } from 'react-i18next';
import { usePharmacyQuery } from '../../../../api/pharmacies';
import { useOwnSharingQuery } from '../../../../api/sharing';
import { Card, QueryView, Section, Text } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import SharingToggle from './SharingToggle';
import WhoLooked from './WhoLooked';

/** What is shared for a program and who looked. A program that has ended keeps it while it has either. */
const SharingCard = ({ result }) => {
  const { t } = useTranslation();
  const { homeBranchId } = useWorkspace().profile;
  const pharmacy = usePharmacyQuery(homeBranchId, { skip: !homeBranchId }).currentData;
  const sharing = useOwnSharingQuery();
  const isOfProgram = ({ program }) => program === result.program;
  const isShared = sharing.data?.consents.some(isOfProgram);
  const looks = sharing.data?.looks.filter(isOfProgram) ?? [];
  const wasShared = isShared || looks.length > 0;

  return (
    (isActive(result) || wasShared) && (
      <Section title={t('sharing.title')}>
        <Card>
          <QueryView quiet query={sharing}>
            {({ consents }) =>
              Object.keys(SHARING_FLAGS).map(subject => (
                <SharingToggle key={subject} {...{ result, subject, consents, pharmacy }} />
              ))
            }
          </QueryView>
          {isShared && <Text variant="secondary">{t('sharing.notWatched')}</Text>}
          {wasShared && <WhoLooked looks={looks} />}
        </Card>
      </Section>
    )
  );
};

export default SharingCard;
