import { surroundings, useSurroundings } from '../standIns/surroundings';
import Setting from './Setting';

const PAPER = { boxSizing: 'border-box', width: '100%', padding: 10, background: 'white' };

const PrintersPanel = () => {
  const { printed = [], drawerOpenings = 0 } = useSurroundings();

  return (
    <fieldset>
      <legend>Printers</legend>
      <Setting name="printersOff" label="Switched off" />
      <button onClick={() => surroundings.set({ printed: [], drawerOpenings: 0 })}>Tear off</button>
      <p>
        Add one in Account, at any address such as 192.168.1.50. Times the cash drawer opened:{' '}
        {drawerOpenings}.
      </p>
      {printed.map((picture, index) => (
        <img key={index} src={picture} alt={`Printed page ${index + 1}`} style={PAPER} />
      ))}
    </fieldset>
  );
};

export default PrintersPanel;
