import { useTranslation } from 'react-i18next';
import { Card, Chips, Column, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const FileQuestions = ({ questions, answers, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const orderLabel = ({ value, date }) =>
    [t(`health.import.${value}`), date && format.date(date)].filter(Boolean).join(' · ');

  return (
    <Section title={t('health.import.questions')}>
      <Card>
        {questions.map(({ name, line, cell, options }) => {
          const question = t(`health.file.ask.${name}`, { line, cell });
          return (
            <Column key={name} gap={2}>
              <Text>{question}</Text>
              <Chips
                label={question}
                options={options.map(option => ({
                  value: option.value,
                  label: name === 'dateOrder' ? orderLabel(option) : option.value,
                }))}
                value={answers[name]}
                onChange={value => onAnswer({ ...answers, [name]: value })}
              />
            </Column>
          );
        })}
      </Card>
    </Section>
  );
};

export default FileQuestions;
