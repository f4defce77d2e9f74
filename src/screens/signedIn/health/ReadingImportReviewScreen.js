import { READING_FIELDS } from '@ambervial/domain/schemas/readingImports';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportReadingsMutation } from '../../../api/readingImports';
import {
  Banner,
  Button,
  Card,
  HeaderToggle,
  Screen,
  Section,
  SheetColumns,
  Skeleton,
} from '../../../components';
import { useOptions } from '../../../hooks/useOptions';
import { toast } from '../../../utils/toast';
import FileOutcome from './import/FileOutcome';
import FileQuestions from './import/FileQuestions';
import { useFilePreview } from './import/useFilePreview';

/** Its params are the `file` and its first `preview`. */
const ReadingImportReviewScreen = ({ navigation, route }) => {
  const { file } = route.params;
  const { t } = useTranslation();
  const fields = useOptions('health.column', READING_FIELDS);
  const [importReadings] = useImportReadingsMutation();
  const { id, preview, choices, columns, isCurrent, isLoading, setChoices, readWith } =
    useFilePreview(file, route.params.preview);
  const [wantsColumns, setWantsColumns] = useState(false);
  const { problem, questions } = preview;
  const showsColumns = wantsColumns || Boolean(problem);
  const settles = answers => questions.every(({ name }) => answers[name]);
  const isReady = isCurrent && !showsColumns && settles(choices.answers);
  const hasFailed = !isCurrent && !isLoading && settles(choices.answers);

  const answer = answers => (settles(answers) ? readWith : setChoices)({ ...choices, answers });
  const readAgain = async () => {
    await readWith({ ...choices, columns, hasHeader: preview.hasHeader });
    setWantsColumns(false);
  };
  const save = async () => {
    const { saved } = await importReadings({ id, file, ...choices }).unwrap();
    if (navigation.isFocused()) {
      navigation.goBack();
    }
    toast(t('health.import.added', { count: saved }));
  };

  return (
    <Screen
      narrow
      title={t('health.import.reviewTitle')}
      subtitle={file.name}
      footer={
        showsColumns || hasFailed ? (
          <Button key="preview" label={t('health.import.preview')} onPress={readAgain} />
        ) : (
          <>
            <Button
              kind="secondary"
              label={t('imports.changeColumns')}
              onPress={() => setWantsColumns(true)}
            />
            <Button
              label={t('imports.confirm')}
              disabled={!isReady || preview.saved === 0}
              onPress={save}
            />
          </>
        )
      }
    >
      {problem && <Banner tone="caution" message={problem.message} />}
      {showsColumns ? (
        <Card>
          <HeaderToggle
            preview={preview}
            onChange={hasHeader => readWith({ hasHeader, answers: {} })}
          />
          <Section gap={4} title={t('imports.columnsQuestion')}>
            <SheetColumns
              preview={preview}
              options={fields}
              value={columns}
              onChange={chosen => setChoices({ ...choices, columns: chosen, answers: {} })}
            />
          </Section>
        </Card>
      ) : (
        <>
          {questions.length > 0 && (
            <FileQuestions questions={questions} answers={choices.answers} onAnswer={answer} />
          )}
          {isReady ? <FileOutcome preview={preview} /> : isLoading && <Skeleton />}
        </>
      )}
    </Screen>
  );
};

export default ReadingImportReviewScreen;
