import { geofenceProblem } from '@ambervial/domain/geofence';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useWorkspace } from '../../../hooks/useWorkspace';

// Long enough that a quick sale waits for no second fix, and too short to walk far.
const FIX_KEPT_MS = 20000;

/**
 * With location security on, takes a fix as POS opens and as each sale starts, and renews a stale one
 * for `maySell` and `position`. With it off, never asks.
 */
export const useBranchCheck = cartId => {
  const { location } = useDevice();
  const { branch, tenant } = useWorkspace();
  const isOn = tenant.locationSecurity;
  const navigation = useNavigation();
  const [fix, setFix] = useState();
  const latest = useRef({ askedAt: 0 });

  const check = useCallback(() => {
    latest.current = { askedAt: Date.now(), fix: location.locate() };
    return latest.current.fix.then(setFix);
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

  const freshPosition = async () => {
    if (Math.abs(Date.now() - latest.current.askedAt) > FIX_KEPT_MS) {
      check();
    }
    return (await latest.current.fix).position;
  };

  const deviceProblem = isOn ? fix?.problem : undefined;
  const refusal = isOn && fix?.position ? geofenceProblem(branch, fix.position) : undefined;
  return {
    isOn,
    hasFix: Boolean(fix),
    isBlocked: Boolean(deviceProblem || refusal),
    deviceProblem,
    refusal,
    check,
    maySell: async () => !isOn || !geofenceProblem(branch, await freshPosition()),
    position: async () => (isOn ? freshPosition() : undefined),
  };
};
