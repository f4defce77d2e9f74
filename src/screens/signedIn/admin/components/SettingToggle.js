import { useState } from 'react';
import { useMeQuery } from '../../../../api/me';
import { useChangeTenantMutation } from '../../../../api/tenant';
import { Toggle } from '../../../../components';

/** Saves `changesFor(isOn)` to the pharmacy's settings, and shows the choice while it is on its way. */
const SettingToggle = ({ value, changesFor, ...toggle }) => {
  const { isFetching } = useMeQuery();
  const [change, { isLoading, isSuccess }] = useChangeTenantMutation();
  const [chosen, setChosen] = useState();
  const isOnItsWay = isLoading || (isSuccess && isFetching);

  if (chosen === value) {
    setChosen(undefined);
  }
  const choose = isOn => {
    setChosen(isOn);
    return change(changesFor(isOn));
  };

  return <Toggle value={isOnItsWay ? (chosen ?? value) : value} onChange={choose} {...toggle} />;
};

export default SettingToggle;
