import { inZone, isTimeZone } from '@ambervial/domain/time';
import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useUpdateProfileMutation } from '../../../../api/me';
import { Banner, Button, Row } from '../../../../components';
import { useWorkspace } from '../../../../hooks/useWorkspace';
import { zoneDeclined } from '../../../../redux/slices/travelSlice';
import { space } from '../../../../styles/theme';
import { deviceTimeZone } from '../../../../utils/deviceTimeZone';
import { cityOf } from '../../workspaces/places';

/** Asks, once a journey, whether doses follow the tablet's clock. Until it is answered nothing moves. */
const ZoneQuestion = ({ now }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [updateProfile] = useUpdateProfileMutation();
  const declinedZone = useSelector(state => state.travel.declinedZone);
  const home = useWorkspace().profile.timeZone;
  const here = deviceTimeZone();
  const isAway = isTimeZone(here) && inZone(now, here).offset !== inZone(now, home).offset;
  const cities = { home: cityOf(home), here: cityOf(here) };

  useEffect(() => {
    if (!isAway && declinedZone) {
      dispatch(zoneDeclined(null));
    }
  }, [dispatch, isAway, declinedZone]);

  return (
    isAway &&
    here !== declinedZone && (
      <Banner
        icon="airplane"
        title={t('today.zone.title', cities)}
        message={t('today.zone.message', cities)}
      >
        <Row wrap style={styles.answers}>
          <Button
            kind="secondary"
            label={t('today.zone.keep', cities)}
            onPress={() => dispatch(zoneDeclined(here))}
          />
          <Button
            kind="secondary"
            label={t('today.zone.switch', cities)}
            onPress={() => updateProfile({ timeZone: here })}
          />
        </Row>
      </Banner>
    )
  );
};

const styles = StyleSheet.create({
  answers: { paddingTop: space(2) },
});

// Asking for the tablet's zone is slow, so it is done only as `now` moves on.
export default memo(ZoneQuestion);
