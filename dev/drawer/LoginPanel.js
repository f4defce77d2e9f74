import { useState } from 'react';
import { callServer } from '../../src/api/client';
import { writeSession } from '../../src/utils/storedSession';
import logins from '../logins.json';
import { standIns as device } from '../standIns';

const LoginPanel = ({ config }) => {
  const [problem, setProblem] = useState();

  const signIn = async login => {
    const { data, error } = await callServer(
      { device, config },
      { url: '/auth/sign-in', method: 'POST', body: { ...login, deviceName: device.name } },
    );
    if (error) {
      return setProblem(error.message);
    }
    await writeSession(device.keystore, data);
    return window.location.reload();
  };

  return (
    <fieldset>
      <legend>Sign in as</legend>
      {Object.entries(logins).map(([name, login]) => (
        <button key={name} onClick={() => signIn(login)}>
          {name}
        </button>
      ))}
      <p>
        {problem ??
          `PINs: ${Object.entries(logins)
            .flatMap(([name, { pin }]) => (pin ? `${name} ${pin}` : []))
            .join(', ')}`}
      </p>
    </fieldset>
  );
};

export default LoginPanel;
