import { createFormat } from '@ambervial/domain/format';
import { describeLabels } from '@ambervial/domain/labels/describeLabels';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Row, Section, Text } from '../../../components';
import { useToday } from '../../../hooks/useToday';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { colors, fonts, radii, space } from '../../../styles/theme';
import LabelSizeButton from './LabelSizeButton';

/** The first label of a `quantity` of a `product`, with the `item`'s directions in the `patient`'s language. */
const LabelPreview = ({ patient, product, item, quantity }) => {
  const { t, i18n } = useTranslation();
  const { profile, tenant, branch } = useWorkspace();
  const date = useToday();
  const language = patient.language ?? profile.language;
  const format = useMemo(() => createFormat({ language }), [language]);
  const [label] = describeLabels(
    { patient, product, item, quantity, branch, date, pharmacyName: tenant.name },
    i18n.getFixedT(language),
    format,
  );

  return (
    label && (
      <Card style={styles.card}>
        <Section gap={0} title={t('labels.title')} action={<LabelSizeButton />}>
          <Column gap={1} padding={2.5} style={styles.label}>
            <Text bold variant="secondary" tone="plain">
              {label.title}
            </Text>
            {label.part && <Text style={styles.smallPrint}>{label.part}</Text>}
            <Text variant="secondary" tone="plain">
              {label.text}
            </Text>
            <Column gap={0}>
              <Row wrap gap={1} justify="space-between">
                <Text variant="badge">{label.patient}</Text>
                <Text style={styles.smallPrint}>{label.date}</Text>
              </Row>
              <Text style={styles.smallPrint}>{label.note}</Text>
              <Text style={styles.smallPrint}>{label.pharmacy}</Text>
            </Column>
          </Column>
        </Section>
      </Card>
    )
  );
};

const styles = StyleSheet.create({
  card: { paddingTop: space(1) },
  label: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldBorder,
    borderRadius: radii.chip,
  },
  smallPrint: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
});

export default LabelPreview;
