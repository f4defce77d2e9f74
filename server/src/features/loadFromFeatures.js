import { readdirSync } from 'node:fs';
import { basename } from 'node:path';

/** Joins the lists that features export from a file of this name, such as routes.js or jobs.js. */
export const loadFromFeatures = async fileName => {
  const files = readdirSync(import.meta.dirname, { recursive: true })
    .filter(path => basename(path) === fileName)
    .sort();
  const modules = await Promise.all(files.map(file => import(new URL(file, import.meta.url))));
  return modules.flatMap(module => module.default);
};
