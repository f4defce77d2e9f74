import { createContext, useContext } from 'react';

export const WorkspaceContext = createContext({});

/**
 * The signed-in `profile`, its `memberships` and `invites`. A staff workspace adds `membership`, `tenant`, the `branches`
 * it reaches and the `branch` at hand. `can('write', 'inventory')` asks the role table.
 */
export const useWorkspace = () => useContext(WorkspaceContext);
