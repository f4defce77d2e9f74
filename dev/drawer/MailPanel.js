import { useEffect, useState } from 'react';

const MailPanel = () => {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    const load = async () => setMessages(await (await fetch('/mailbox')).json());
    const timer = setInterval(load, 1500);
    load();
    return () => clearInterval(timer);
  }, []);

  return (
    <fieldset>
      <legend>Mail</legend>
      {messages.length === 0 && <p>No mail yet.</p>}
      {messages.map((mail, index) => (
        <p key={messages.length - index}>
          <b>
            To {mail.to}: {mail.subject}
          </b>
          <br />
          {mail.text}
        </p>
      ))}
    </fieldset>
  );
};

export default MailPanel;
