import { surroundings, useSurroundings } from '../standIns/surroundings';

const Setting = ({ name, label }) => (
  <label>
    <input
      type="checkbox"
      checked={Boolean(useSurroundings()[name])}
      onChange={event => surroundings.set({ [name]: event.target.checked })}
    />{' '}
    {label}
  </label>
);

export default Setting;
