import { useTranslation } from 'react-i18next';
import { usePatientQuery } from '../../../../api/patients';
import { EmptyState, QueryView, SplitView } from '../../../../components';
import { useLayout } from '../../../../hooks/useLayout';
import MessagePatientButton from './MessagePatientButton';
import PatientRecord from './PatientRecord';
import UsesAppBadge from './UsesAppBadge';

/** A list of patients (the children) with the open one's record, between an optional `banner` and `footer`. */
const RecordSplitView = ({ openId, hint, banner, footer, onClose, children }) => {
  const { t } = useTranslation();
  const { isPhone } = useLayout();
  const record = usePatientQuery(openId, { skip: !openId });
  // A record that has been erased must not stay on screen as the last answer.
  const patient = record.error?.status === 404 ? undefined : record.currentData;

  return (
    <SplitView
      detailWidth="60%"
      detailTitle={patient?.fullName ?? t('patients.title')}
      detailAction={
        patient && (
          <>
            {!isPhone && <UsesAppBadge patient={patient} />}
            <MessagePatientButton patient={patient} />
          </>
        )
      }
      detail={
        openId && (
          <>
            {banner}
            <QueryView query={{ ...record, currentData: patient }}>
              {() => <PatientRecord key={openId} patient={patient} isQuiet={Boolean(footer)} />}
            </QueryView>
          </>
        )
      }
      detailFooter={footer}
      placeholder={
        <EmptyState
          icon="card-account-details-outline"
          title={t('patients.noneOpen')}
          message={hint}
        />
      }
      onClose={onClose}
    >
      {children}
    </SplitView>
  );
};

export default RecordSplitView;
