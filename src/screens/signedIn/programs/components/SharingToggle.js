import { isActive } from '@ambervial/domain/programs/programs';
import { SHARING_FLAGS } from '@ambervial/domain/programs/sharing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeEnrollmentMutation } from '../../../../api/health';
import { Toggle } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { toast } from '../../../../utils/toast';
import SharingDialog from './SharingDialog';

/** Starts sharing after the terms, and stops it at once. */
const SharingToggle = ({ result, subject, consents, pharmacy }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const [change] = useChangeEnrollmentMutation();
  const [isAsking, setAsking] = useState(false);
  const ofSubject = consents.filter(one => one.subject === subject);
  const consent = ofSubject.find(one => one.program === result.program);
  // There is one medicine list, whichever program it is shared for.
  const other = subject === 'medicines' && ofSubject.find(one => one !== consent);
  const sharedElsewhere =
    other && t('sharing.sharedElsewhere', { program: t(`terms.program.${other.program}`) });

  const stop = async () => {
    await change({ id: consent.enrollmentId, [SHARING_FLAGS[subject]]: false }).unwrap();
    toast(sharedElsewhere || t(`sharing.${subject}.stopped`));
  };

  return (
    <>
      <Toggle
        label={t(`sharing.${subject}.toggle`)}
        hint={
          consent
            ? t('sharing.since', {
                name: consent.pharmacyName,
                date: format.date(consent.sharedAt),
              })
            : sharedElsewhere || t('sharing.off')
        }
        value={Boolean(consent)}
        disabled={!consent && !(isActive(result) && pharmacy)}
        onChange={isOn => (isOn ? setAsking(true) : stop())}
      />
      {isAsking && (
        <SharingDialog {...{ result, subject, pharmacy }} onClose={() => setAsking(false)} />
      )}
    </>
  );
};

export default SharingToggle;
