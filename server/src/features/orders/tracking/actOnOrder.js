import { readOrder } from './readOrder.js';

/** A route's handler that acts on the order in the path, and answers with it as it then stands. */
export const actOnOrder =
  act =>
  async ({ person, staff, params, body }) => {
    await act({ person, staff }, params.id, body);
    return readOrder({ person, staff }, params.id);
  };
