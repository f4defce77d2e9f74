import { drawOf } from '@ambervial/domain/orders/drawOf';
import { refuseMismatch } from '@ambervial/domain/prescriptions/generics';
import { Product } from '../../../db/models/index.js';
import { drawOnItems } from '../../patients/prescriptions/drawOnItems.js';

/** Refuses an order's lines unless a locked patient's prescriptions allow their products and units. Gives their draws. */
export const drawLines = async (patient, { branch }, lines) => {
  const draws = await drawOnItems(patient, branch, lines.map(drawOf));
  const products = await Product.findAll({ where: { id: draws.map(draw => draw.productId) } });

  for (const { item, productId } of draws) {
    const product = products.find(({ id }) => id === productId);
    refuseMismatch(item.product, product);
  }
  return draws;
};
