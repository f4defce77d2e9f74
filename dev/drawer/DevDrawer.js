import { useState } from 'react';
import HealthStorePanel from './HealthStorePanel';
import LoginPanel from './LoginPanel';
import MailPanel from './MailPanel';
import PrintersPanel from './PrintersPanel';
import RemindersPanel from './RemindersPanel';
import SurroundingsPanel from './SurroundingsPanel';

/** Does what a person would do to a real tablet, from outside the app. */
const DevDrawer = ({ config }) => {
  const [isOpen, setOpen] = useState(false);

  return (
    <details onToggle={event => setOpen(event.currentTarget.open)}>
      <summary>Dev</summary>
      {isOpen && (
        <>
          <LoginPanel config={config} />
          <SurroundingsPanel />
          <HealthStorePanel />
          <RemindersPanel config={config} />
          <MailPanel />
          <PrintersPanel />
        </>
      )}
    </details>
  );
};

export default DevDrawer;
