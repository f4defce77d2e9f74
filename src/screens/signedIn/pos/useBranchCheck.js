import { geofenceProblem } from '@ambervial/domain/geofence';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** With location security on, takes a fix as POS opens and as each sale starts. With it off, never asks. */
export const useBranchCheck = cartId => {
  const { location } = useDevice();
  const { branch, tenant } = useWorkspace();
  const isOn = tenant.locationSecurity;
  const navigation = useNavigation();
  const [fix, setFix] = useState();
  const latest = useRef();

  const check = useCallback(() => {
    latest.current = location.locate();
    return latest.current.then(setFix);
  }, [location]);
  useFocusEffect(
    useCallback(() => {
      if (isOn) {
        check();
      }
    }, [isOn, check]),
  );
  const checkIf = useEffectEvent(isDue => isDue && isOn && navigation.isFocused() && check());
  useEffect(() => {
    checkIf(cartId);
  }, [cartId]);

  const deviceProblem = isOn ? fix?.problem : undefined;
  const refusal = isOn && fix?.position ? geofenceProblem(branch, fix.position) : undefined;
  return {
    isOn,
    hasFix: Boolean(fix),
    isBlocked: Boolean(deviceProblem || refusal),
    deviceProblem,
    refusal,
    check,
    position: async () => (isOn ? (await latest.current)?.position : undefined),
  };
};
