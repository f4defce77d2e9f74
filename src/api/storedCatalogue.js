import { TILL_FIELDS } from '@ambervial/domain/products/catalogueCopy';
import { inSlices, letScreenDraw } from '../utils/inSlices';

// Android reads no stored value above 2 MB, and one part of a large catalogue is parsed within a frame.
const PARTS = Array.from({ length: 64 }, (_, part) => part);
const CURSOR = 'cursor';

const partOf = ({ id }) => parseInt(id.slice(-2), 16) % PARTS.length;

const INDEXED_AT_ONCE = 160;

export const applyInSlices = (copy, products) => inSlices(products, INDEXED_AT_ONCE, copy.apply);

export const cataloguesFolder = account => account.folder('catalogue');

export const forgetOtherCatalogues = (account, tenantIds) =>
  cataloguesFolder(account).clear({
    except: tenantIds.flatMap(id => [CURSOR, ...PARTS].map(key => `${id}/${key}`)),
  });

/** An account's catalogue of one pharmacy, on the tablet. Nothing is written once `mayWrite()` is false. */
export const storedCatalogue = (account, tenantId, mayWrite) => {
  const folder = cataloguesFolder(account).folder(tenantId);
  const unsaved = new Set();
  let savedRevision;

  const write = (key, value) => mayWrite() && folder.write(key, value);

  return {
    /** Fills `copy`, and gives the revision to go on from. */
    read: async copy => {
      let lacksFields = false;
      for (const part of PARTS) {
        const { fields, rows } = (await folder.read(part)) ?? {};
        if (rows) {
          await applyInSlices(
            copy,
            rows.map(row => Object.fromEntries(fields.map((name, at) => [name, row[at]]))),
          );
          lacksFields ||= TILL_FIELDS.some(name => !fields.includes(name));
          await letScreenDraw();
        }
      }
      savedRevision = lacksFields ? 0 : ((await folder.read(CURSOR)) ?? 0);
      return savedRevision;
    },

    noteChanged: products => products.forEach(product => unsaved.add(partOf(product))),

    noteReplaced: () => PARTS.forEach(part => unsaved.add(part)),

    /** The revision goes last, so that a save that is cut short only has some changes fetched again. */
    save: async (copy, revision) => {
      const productsIn = PARTS.map(() => []);
      if (unsaved.size > 0) {
        copy.products().forEach(product => productsIn[partOf(product)].push(product));
      }
      for (const part of [...unsaved]) {
        const rows = productsIn[part].map(product => TILL_FIELDS.map(name => product[name]));
        await write(part, { fields: TILL_FIELDS, rows });
        unsaved.delete(part);
        await letScreenDraw();
      }
      if (revision !== savedRevision) {
        await write(CURSOR, revision);
        savedRevision = revision;
      }
    },
  };
};
