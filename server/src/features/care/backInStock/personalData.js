import { StockAlert } from '../../../db/models/index.js';

export default [
  {
    name: 'stockAlerts',
    read: async profileId => {
      const alerts = await StockAlert.findAll({
        where: { profileId },
        include: ['product', 'branch'],
        order: ['createdAt'],
      });
      return alerts.map(({ productId, product, branch, createdAt }) => ({
        productId,
        name: product.name,
        strength: product.strength,
        branchName: branch.name,
        createdAt,
      }));
    },
  },
];
