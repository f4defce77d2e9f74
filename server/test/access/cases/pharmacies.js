const forEveryCustomer = { allow: ['customer'], openToCustomers: true };

export default {
  'GET /pharmacies': forEveryCustomer,
  'GET /pharmacies/:id': {
    ...forEveryCustomer,
    prepare: ({ pharmacy }) => ({ path: `/pharmacies/${pharmacy.branch.id}` }),
  },
};
