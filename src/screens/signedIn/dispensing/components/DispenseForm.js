import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePatientQuery } from '../../../../api/patients';
import { BranchPicker, Screen } from '../../../../components';
import { useLeaveGuard } from '../../../../components/form/useLeaveGuard';
import { useFormat } from '../../../../hooks/useFormat';
import LabelPreview from '../../labels/LabelPreview';
import AllergyDialog from '../../patients/components/AllergyDialog';
import PatientCard from '../../patients/components/PatientCard';
import { describePaper } from '../../prescriptions/describePaper';
import TakesNow from '../../safety/components/TakesNow';
import { useDispensing } from '../useDispensing';
import AddLines from './AddLines';
import AllergyQuestion from './AllergyQuestion';
import DispenseBar from './DispenseBar';
import DispenseLayout from './DispenseLayout';
import LineCard from './LineCard';
import NewPaperCard from './NewPaperCard';
import PaperActions from './PaperActions';

const DispenseForm = ({ patientId, itemIds, prescriptions }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { data: patient } = usePatientQuery(patientId);
  const dispensing = useDispensing({ patientId, itemIds, prescriptions });
  const { form, plans, checks, isNewPaper } = dispensing;
  const guard = useLeaveGuard(form, {
    title: t('dispensing.forPatient', { name: patient?.fullName }),
    hasMore: checks.overrides.length > 0,
  });

  // Held here, since turning the tablet draws the patient's card anew.
  const [isEditingAllergies, setEditingAllergies] = useState(false);
  const editAllergies = () => setEditingAllergies(true);

  const papers = [...new Set(plans.map(({ item }) => item.prescription))];
  const onlyPaper = papers.length === 1 ? papers[0] : undefined;

  // The label is that of the line touched last, until another is added.
  const [touched, setTouched] = useState({ index: 0, among: plans.length });
  const previewed = touched.among === plans.length ? plans[touched.index] : plans.at(-1);

  return (
    <FormProvider {...form}>
      <Screen
        fixed
        title={t('dispensing.title')}
        subtitle={onlyPaper && describePaper(onlyPaper, t, format)}
        badge={<BranchPicker />}
        action={<PaperActions dispensing={dispensing} filed={onlyPaper} />}
      >
        <DispenseLayout
          isFrozen={dispensing.isFrozen}
          patient={
            <PatientCard patientId={patientId} onEditAllergies={editAllergies}>
              {patient?.allergies === null && (
                <AllergyQuestion patientId={patientId} onYes={editAllergies} />
              )}
            </PatientCard>
          }
          medicines={<TakesNow checks={checks} />}
          label={
            patient &&
            previewed?.quantity && (
              <LabelPreview
                patient={patient}
                product={previewed.product}
                item={previewed.item}
                quantity={previewed.quantity}
              />
            )
          }
          bar={<DispenseBar {...{ dispensing, patientId }} isCreated={guard.isCreated} />}
        >
          {isNewPaper && <NewPaperCard {...{ dispensing, prescriptions }} />}
          {plans.map((plan, index) => (
            <LineCard
              key={plan.line.itemId}
              {...{ dispensing, plan, index }}
              namesPaper={!onlyPaper}
              onTouch={() => plan !== previewed && setTouched({ index, among: plans.length })}
            />
          ))}
          <AddLines dispensing={dispensing} />
        </DispenseLayout>
        {isEditingAllergies && (
          <AllergyDialog patient={patient} onClose={() => setEditingAllergies(false)} />
        )}
        {guard.question}
      </Screen>
    </FormProvider>
  );
};

export default DispenseForm;
