import { HomeTopUp } from '../../../db/models/index.js';

export default [
  { name: 'supplies', read: profileId => HomeTopUp.findAll({ where: { profileId } }) },
];
