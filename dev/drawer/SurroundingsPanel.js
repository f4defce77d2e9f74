import { computeDestinationPoint } from 'geolib';
import { PLACES } from '../seed/places';
import { surroundings, useSurroundings } from '../standIns/surroundings';
import Setting from './Setting';

const SurroundingsPanel = () => {
  const { position, locationRequests } = useSurroundings();

  const walkNorth = metres => {
    const { latitude, longitude } = computeDestinationPoint(position, metres, 0);
    surroundings.set({ position: { lat: latitude, lng: longitude } });
  };

  return (
    <>
      <fieldset>
        <legend>Network</legend>
        <Setting name="offline" label="Offline" />
      </fieldset>
      <fieldset>
        <legend>Display</legend>
        <Setting name="largeText" label="200% text" />
      </fieldset>
      <fieldset>
        <legend>Position</legend>
        {Object.entries(PLACES).map(([name, place]) => (
          <button key={name} onClick={() => surroundings.set({ position: place })}>
            {name}
          </button>
        ))}
        <button onClick={() => walkNorth(500)}>Walk 500 m north</button>
        <Setting name="locationDenied" label="Deny location" />
        <Setting name="locationMocked" label="Mocked fix" />
        <p>
          At {position.lat.toFixed(5)}, {position.lng.toFixed(5)}. Times asked: {locationRequests}.
        </p>
      </fieldset>
      <form action={form => surroundings.set({ heldCode: form.get('code') })}>
        <fieldset>
          <legend>Camera</legend>
          <input name="code" aria-label="Barcode" placeholder="Barcode" />
          <button>Hold up to the scanner</button>
          <Setting name="cameraDenied" label="Deny camera" />
        </fieldset>
      </form>
    </>
  );
};

export default SurroundingsPanel;
