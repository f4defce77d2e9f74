import { resolve } from 'node:path';
import { currentReference } from './features/catalogue/drugReference/currentReference.js';
import {
  loadReference,
  restoreShippedReference,
} from './features/catalogue/drugReference/replaceReference.js';
import { runCommand } from './runCommand.js';

const USAGE = 'Usage: npm run drug-reference -w server -- show | load <folder> [title] | reset';

const show = async () => {
  const { title, substances, pairs } = await currentReference();
  console.log(`In use: ${title}. Substances: ${substances.length}. Pairs: ${pairs.size}.`);
};

const load = async (folder, title) => {
  if (!folder) {
    throw new Error(USAGE);
  }
  // npm runs this in server/, and says in INIT_CWD where it was typed.
  await loadReference(resolve(process.env.INIT_CWD ?? '', folder), title);
  await show();
};

const reset = async () => {
  await restoreShippedReference();
  await show();
};

await runCommand(new Map(Object.entries({ show, load, reset })), USAGE);
