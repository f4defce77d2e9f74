import { useSyncExternalStore } from 'react';
import { PLACES } from '../seed/places';

const KEY = 'surroundings';
const listeners = new Set();

let state = {
  offline: false,
  position: PLACES['Market Street'],
  locationRequests: 0,
  ...JSON.parse(localStorage.getItem(KEY)),
};

/** The world around the pretend tablet: its network, position and permissions. It outlasts a reload. */
export const surroundings = {
  get: () => state,
  set: changes => {
    state = { ...state, ...changes };
    localStorage.setItem(KEY, JSON.stringify(state));
    listeners.forEach(listener => listener(changes));
  },
  subscribe: listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export const useSurroundings = () => useSyncExternalStore(surroundings.subscribe, surroundings.get);
