import { geofenceSchema } from '@ambervial/domain/schemas/admin';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, Panes, PlaceMap, Section, Text } from '../../../../components';
import PositionFields from './PositionFields';

// About ten centimetres.
const DEGREE_PLACES = 6;

const GeofenceFields = () => {
  const { t } = useTranslation();
  const { setValue, formState } = useFormContext();
  const geofence = geofenceSchema.safeParse(useWatch()).data;

  const setPosition = point =>
    Object.entries(point).forEach(([name, value]) =>
      setValue(name, value, { shouldDirty: true, shouldValidate: formState.isSubmitted }),
    );
  const moveTo = ({ lat, lng }) =>
    setPosition({ lat: lat.toFixed(DEGREE_PLACES), lng: lng.toFixed(DEGREE_PLACES) });

  return (
    <Section gap={5} title={t('admin.branch.position')}>
      <Text variant="secondary">{t('admin.branch.positionHint')}</Text>
      <PositionFields onChange={setPosition} />
      <Panes compact>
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
