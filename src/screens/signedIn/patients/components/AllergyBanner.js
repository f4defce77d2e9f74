import { allergyAnswer } from '@ambervial/domain/patients/allergies';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../../components';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { radii, space, tones, TOUCH_TARGET } from '../../../../styles/theme';
import AllergyDialog from './AllergyDialog';

const LOOKS = {
  some: { tone: 'danger', icon: 'alert-octagon' },
  none: { tone: 'muted', icon: 'check' },
  notAsked: { tone: 'caution', icon: 'help-circle' },
};

/** Unlike a Banner, it stays on one row in a narrow card. A screen that moves it about opens the dialog itself, in `onEdit`. */
const AllergyBanner = ({ patient, readOnly, onEdit }) => {
  const { t } = useTranslation();
  const { can } = useWorkspace();
  const [isEditing, setEditing] = useState(false);
  const answer = allergyAnswer(patient.allergies);
  const { tone, icon } = LOOKS[answer];
  const words = t(`patients.allergies.${answer}`, { allergies: patient.allergies?.join(', ') });
  useAnnouncement(answer === 'some' && words);

  return (
    <>
      <Row
        gap={2}
        role={answer === 'some' ? 'alert' : 'status'}
        style={[styles.banner, { backgroundColor: tones[tone].tint }]}
      >
        <Icon name={icon} size={20} tone={tone} />
        <Text grow bold tone={tone} style={styles.words}>
          {words}
        </Text>
        {!readOnly && can('write', 'patients') && (
          <Touchable
            label={t('patients.allergies.edit')}
            onPress={onEdit ?? (() => setEditing(true))}
            style={[StyleSheet.absoluteFill, styles.edit]}
          >
            <Icon name="pencil-outline" size={20} tone={tone} />
          </Touchable>
        )}
      </Row>
      {isEditing && <AllergyDialog patient={patient} onClose={() => setEditing(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  banner: { minHeight: TOUCH_TARGET, paddingHorizontal: space(3), borderRadius: radii.card },
  words: { paddingVertical: space(3), paddingRight: space(6) },
  edit: { alignItems: 'flex-end', justifyContent: 'center', paddingRight: space(3) },
});

export default AllergyBanner;
