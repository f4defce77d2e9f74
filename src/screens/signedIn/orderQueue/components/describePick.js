import { describeGoods } from '../../../../components/orders/describeGoods';

export const describePick = ({ batchNo, ...pick }, t) => {
  const goods = describeGoods(pick, t);
  return batchNo ? t('orderQueue.repack.content', { goods, batchNo }) : goods;
};
