import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import Chips from '../controls/Chips';
import Text from '../display/Text';
import Card from '../layout/Card';
import Column from '../layout/Column';
import Section from '../layout/Section';

const SheetQuestions = ({ texts, questions, answers, onAnswer }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const orderLabel = ({ value, date }) =>
    [t(`imports.sheet.${value}`), date && format.date(date)].filter(Boolean).join(' · ');

  return (
    <Section title={t('imports.sheet.questions')}>
      <Card>
        {questions.map(({ name, line, cell, options }) => {
          const question = t(`${texts}.${name}`, { line, cell });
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

export default SheetQuestions;
