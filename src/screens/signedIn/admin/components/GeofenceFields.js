import { geofenceSchema } from '@ambervial/domain/schemas/admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Panes, PlaceMap, Section, Text } from '../../../../components';

// About ten centimetres.
const DEGREE_PLACES = 6;

const GeofenceFields = () => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const geofence = geofenceSchema.safeParse(useWatch()).data;

  const moveTo = point =>
    Object.entries(point).forEach(([name, degrees]) =>
      setValue(name, degrees.toFixed(DEGREE_PLACES), { shouldDirty: true, shouldValidate: true }),
    );

  return (
    <Section gap={5} title={t('admin.branch.position')}>
      <Text variant="secondary">{t('admin.branch.positionHint')}</Text>
      <Panes compact gap={5}>
        {['lat', 'lng'].map(name => (
          // The decimal keypad of iOS has no minus sign.
          <Field
            key={name}
            name={name}
            kind="code"
            keyboardType="numbers-and-punctuation"
            label={t(`admin.branch.${name}`)}
          />
        ))}
      </Panes>
      <Panes compact gap={5}>
        <Field
          name="radiusM"
          kind="whole"
          suffix="m"
          label={t('admin.branch.radius')}
          hint={t('admin.branch.radiusHint')}
        />
        <Field
          name="deliveryRadiusM"
          kind="whole"
          suffix="m"
          label={t('admin.branch.deliveryRadius')}
          hint={t('admin.branch.deliveryRadiusHint')}
        />
      </Panes>
      {geofence && <PlaceMap point={geofence} area={geofence} onPick={moveTo} />}
    </Section>
  );
};

export default GeofenceFields;
