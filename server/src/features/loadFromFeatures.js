import { existsSync, readdirSync } from 'node:fs';

/** Joins the lists that features export from a file of this name, such as routes.js or jobs.js. */
export const loadFromFeatures = async fileName => {
  const files = readdirSync(import.meta.dirname)
    .map(feature => new URL(`${feature}/${fileName}`, import.meta.url))
    .filter(existsSync);
  const modules = await Promise.all(files.map(file => import(file)));
  return modules.flatMap(module => module.default);
};
