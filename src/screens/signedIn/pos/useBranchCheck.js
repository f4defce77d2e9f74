import { geofenceProblem } from '@ambervial/domain/geofence';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useWorkspace } from '../../../hooks/useWorkspace';

/** With location security on, takes a fix as POS opens and as each sale starts. With it off, never asks. */
export const useBranchCheck = cartId => {
  const { location } = useDevice();
  const { branch, tenant } = useWorkspace();
  const isOn = tenant.locationSecurity;
  const isWanted = useIsFocused() && isOn;
  const [fix, setFix] = useState();
  const latest = useRef();

  const check = () => {
    latest.current = location.locate();
    return latest.current.then(setFix);
  };
  const checkIf = useEffectEvent(isDue => isDue && isWanted && check());
  useEffect(() => {
    checkIf(isWanted);
  }, [isWanted]);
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
