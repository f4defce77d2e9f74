import { geofenceSchema } from '@ambervial/domain/schemas/admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Panes, PlaceMap, Section, Text } from '../../../../components';

// About ten centimetres.
const DEGREE_PLACES = 6;

// Map apps copy a place as both numbers together.
const PASTED_PAIR = /^[\s(]*(-?\d+\.\d+),\s*(-?\d+\.\d{3,})[\s)]*$/;

const GeofenceFields = () => {
  const { t } = useTranslation();
  const { setValue, formState } = useFormContext();
  const geofence = geofenceSchema.safeParse(useWatch()).data;

  const set = (name, value) =>
    setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  const moveTo = point =>
    Object.entries(point).forEach(([name, degrees]) => set(name, degrees.toFixed(DEGREE_PLACES)));
  const enter = (name, typed) => {
    const pair = typed.match(PASTED_PAIR);
    return pair ? moveTo({ lat: Number(pair[1]), lng: Number(pair[2]) }) : set(name, typed);
  };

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
            onChange={typed => enter(name, typed)}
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
