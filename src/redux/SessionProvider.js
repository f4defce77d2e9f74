import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Provider } from 'react-redux';
import { runSessions } from './runSessions';
import { SessionContext } from './SessionContext';

const SessionProvider = ({ device, config, children }) => {
  const [current, setCurrent] = useState();
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    runSessions({ device, config, onChange: setCurrent }).catch(showBoundary);
  }, [device, config, showBoundary]);

  return (
    current && (
      <SessionContext key={current.session?.profileId} value={current}>
        <Provider store={current.store}>{children}</Provider>
      </SessionContext>
    )
  );
};

export default SessionProvider;
