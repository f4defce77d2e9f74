import { publish } from '../../../realtime/publish.js';

/** Refreshes a branch's stock on its tablets, and any lists named in `tags`, such as 'transfer'. */
export const publishStock = async (branchId, ...tags) => {
  for (const tag of ['stock', ...tags]) {
    await publish(
      { type: `${tag}.updated`, branchId },
      { branchId, modules: ['inventory', 'pos'] },
    );
  }
};
