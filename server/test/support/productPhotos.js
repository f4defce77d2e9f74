import sharp from 'sharp';
import { fileForm } from './client.js';

/** A photo as a camera saves it: large, on its side, and tagged with its owner. */
export const packPhoto = (background = 'teal') =>
  sharp({ create: { width: 1200, height: 900, channels: 3, background } })
    .withExif({ IFD0: { Artist: 'Sam' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

export const photoForm = async image => fileForm('image', 'pack.jpg', image ?? (await packPhoto()));

export const photograph = async (client, product, image) =>
  client.put(`/products/${product.id}/photo`, await photoForm(image));
