import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Divider, Section, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';

const describeOrigin = ({ isShared, suppliedOn, repeatsLeft }, t, format) =>
  isShared
    ? t('checks.takesNow.ownList')
    : [
        t('checks.takesNow.supplied', { date: format.dayMonth(suppliedOn) }),
        repeatsLeft !== undefined && t('checks.takesNow.repeatsLeft', { count: repeatsLeft }),
      ]
        .filter(Boolean)
        .join(' · ');

/** The medicines that new items are checked against. */
const TakesNow = ({ checks }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const medicines = checks.answer?.takesNow;

  return (
    medicines && (
      <Card>
        <Section
          gap={2}
          title={t('checks.takesNow.title')}
          // The list may be cut off at the edge of a row, and then looks whole.
          action={medicines.length > 0 && <Badge label={format.number(medicines.length)} />}
        >
          {medicines.length === 0 && <Text variant="secondary">{t('checks.takesNow.none')}</Text>}
          {medicines.map((medicine, place) => (
            <Fragment key={medicine.productId ?? place}>
              {place > 0 && <Divider />}
              <Column gap={0}>
                <Text>{medicine.name}</Text>
                <Text variant="secondary">{describeOrigin(medicine, t, format)}</Text>
              </Column>
            </Fragment>
          ))}
        </Section>
      </Card>
    )
  );
};

export default TakesNow;
