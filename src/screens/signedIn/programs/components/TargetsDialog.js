import { describeResult } from '@ambervial/domain/programs/describeResult';
import { isActive } from '@ambervial/domain/programs/programs';
import { TARGET_SCHEMAS } from '@ambervial/domain/schemas/health';
import { useChangeEnrollmentMutation, useJoinProgramMutation } from '../../../../api/health';
import { Banner, Field, FormDialog, Panes, Text } from '../../../../components';
import { useSchemaForm } from '../../../../hooks/useSchemaForm';
import { useReadingWords } from '../../readings/useReadingWords';

/** Joins a program with its targets, or changes those of one already joined. */
const TargetsDialog = ({ result, onSaved, onClose }) => {
  const words = useReadingWords();
  const { t } = words;
  const [join] = useJoinProgramMutation();
  const [change] = useChangeEnrollmentMutation();
  const { program, enrollment, task } = result;
  const { name, target } = describeResult(result, words);
  const isJoining = !isActive(result);
  const fields = Object.keys(TARGET_SCHEMAS[program].shape);
  const form = useSchemaForm({
    schema: TARGET_SCHEMAS[program],
    defaultValues: result.targets,
    onSubmit: async (targets, { id, changes }) => {
      await (
        isJoining ? join({ id, program, targets }) : change({ id: enrollment.id, targets: changes })
      ).unwrap();
      onClose();
      onSaved?.();
    },
  });

  return (
    <FormDialog
      form={form}
      title={name}
      submitLabel={t(isJoining ? 'programs.join' : 'common.save')}
      onClose={onClose}
    >
      {fields.length > 0 ? (
        <>
          <Text>{t('programs.targetHint')}</Text>
          <Panes compact>
            {fields.map(field => (
              <Field
                key={field}
                name={field}
                kind="whole"
                label={t(`programs.field.${field}`)}
                suffix={words.unit(task.type)}
              />
            ))}
          </Panes>
        </>
      ) : (
        <Text>{t('programs.fixedTarget', { target })}</Text>
      )}
      {isJoining && <Banner icon="lock" message={t('programs.private')} />}
      <Text variant="secondary">{t('common.notMedicalAdvice')}</Text>
    </FormDialog>
  );
};

export default TargetsDialog;
