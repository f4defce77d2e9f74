import { createContext, useContext } from 'react';

export const WorkspaceContext = createContext({});

/**
 * The signed-in `profile` and its `memberships`. A staff workspace adds `membership`, `tenant`, the `branches`
 * it reaches and the `branch` at hand. `can('write', 'inventory')` asks the role table.
 */
export const useWorkspace = () => useContext(WorkspaceContext);
