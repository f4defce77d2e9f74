import { saveProgramFigures } from './programFigures.js';

export default [{ name: 'save-program-figures', cron: '55 * * * *', run: saveProgramFigures }];
