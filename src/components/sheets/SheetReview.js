import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../controls/Button';
import Banner from '../feedback/Banner';
import Card from '../layout/Card';
import Screen from '../layout/Screen';
import Section from '../layout/Section';
import Skeleton from '../states/Skeleton';
import HeaderToggle from './HeaderToggle';
import RefusedRows from './RefusedRows';
import SheetColumns from './SheetColumns';
import SheetCounts from './SheetCounts';
import SheetQuestions from './SheetQuestions';
import { useSheetPreview } from './useSheetPreview';

/**
 * An importer's second screen, whose params are the `file` and its first `preview`. `previewing` is the mutation that
 * reads it again, `changes` names the counts of what it would save, and `Examples` shows some of that.
 */
const SheetReview = ({ texts, questionTexts, fields, changes, previewing, Examples, onImport }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { file } = params;
  const { id, preview, choices, columns, isCurrent, isLoading, setChoices, readWith } =
    useSheetPreview(params, fields, previewing);
  const [wantsColumns, setWantsColumns] = useState(false);
  const { problem, questions } = preview;
  const hasChanges = changes.some(count => preview[count] > 0);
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
    await onImport({ id, file, ...choices });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };

  return (
    <Screen
      narrow
      title={t(`${texts}.reviewTitle`)}
      subtitle={file.name}
      footer={
        showsColumns || hasFailed ? (
          <Button key="preview" label={t('imports.sheet.preview')} onPress={readAgain} />
        ) : (
          <>
            <Button
              kind="secondary"
              label={t('imports.changeColumns')}
              onPress={() => setWantsColumns(true)}
            />
            <Button
              label={t('imports.confirm')}
              disabled={!isReady || !hasChanges}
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
            <SheetQuestions
              texts={questionTexts}
              questions={questions}
              answers={choices.answers}
              onAnswer={answer}
            />
          )}
          {isReady ? (
            <>
              <SheetCounts {...{ texts, preview, changes, hasChanges }} />
              <Examples preview={preview} />
              {preview.refused > 0 && (
                <Section title={t('imports.skipped')}>
                  <RefusedRows {...preview} />
                </Section>
              )}
            </>
          ) : (
            isLoading && <Skeleton />
          )}
        </>
      )}
    </Screen>
  );
};

export default SheetReview;
