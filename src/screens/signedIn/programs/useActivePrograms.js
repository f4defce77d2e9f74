import { usePrograms } from './usePrograms';

/** The results of the programs that the person has joined and their pharmacy still offers. */
export const useActivePrograms = () => usePrograms().active;
