import { createContext, useContext } from 'react';

export const DeviceContext = createContext();

/** The adapters that the entry point handed to App. src/device/index.js describes each. */
export const useDevice = () => useContext(DeviceContext);
