import { z } from 'zod';

// A route's `reply` schema decides what leaves the server: a field that it does not name is dropped.

export const id = z.string().meta({ format: 'uuid' });
export const decimal = z.string().meta({ format: 'decimal' });
export const plainDate = z.string().meta({ format: 'date' });
export const instant = z.date().meta({ format: 'date-time' });
/** An instant that was stored in JSON, or that a rule in domain/ worked out. */
export const instantText = z.string().meta({ format: 'date-time' });

const SCHEMA_OF_TYPE = {
  BIGINT: z.string(),
  BOOLEAN: z.boolean(),
  DATE: instant,
  DATEONLY: plainDate,
  DECIMAL: decimal,
  'DOUBLE PRECISION': z.number(),
  INTEGER: z.int(),
  TEXT: z.string(),
  UUID: id,
};

const schemaOf = type =>
  type.key === 'ARRAY' ? z.array(schemaOf(type.type)) : SCHEMA_OF_TYPE[type.key];

/** The schemas of a model's attributes, given as 'id name total', to spread into `z.object`. */
export const fieldsOf = (model, names) =>
  Object.fromEntries(
    names.match(/\w+/g).map(name => {
      const { type, allowNull } = model.getAttributes()[name] ?? {};
      const schema = type && schemaOf(type);
      if (!schema) {
        throw new Error(`${model.name}.${name} needs a schema of its own`);
      }
      return [name, allowNull ? schema.nullable() : schema];
    }),
  );

export const pageOf = item => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

/** For a route that answers 204, or only ever with its `file`. */
export const noContent = z.undefined();
