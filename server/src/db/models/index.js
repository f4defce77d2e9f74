import * as models from './all.js';

// Import models from here, where each has its associations.
for (const model of Object.values(models)) {
  model.associate?.(models);
}

export * from './all.js';
