import { PROGRAMS } from '@ambervial/domain/programs/programs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, IconTile, Row, Text } from '../../../../components';
import { TYPE_ICONS } from '../../readings/typeIcons';

const ProgramOffer = ({ program, onJoin }) => {
  const { t } = useTranslation();
  const name = t(`terms.program.${program}`);

  return (
    <Card gap={4} style={styles.stretch}>
      <Row>
        <IconTile icon={TYPE_ICONS[PROGRAMS[program].types[0]]} />
        <Text variant="heading">{name}</Text>
      </Row>
      <Text tone="muted" style={styles.stretch}>
        {t(`programs.about.${program}`)}
      </Text>
      <Button
        kind="secondary"
        label={t('programs.join')}
        accessibleName={t('programs.joinNamed', { name })}
        onPress={onJoin}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  stretch: { flexGrow: 1 },
});

export default ProgramOffer;
