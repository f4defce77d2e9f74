import { setPhoto } from '../../../server/src/features/catalogue/photos/savePhoto.js';
import { asUpload } from '../asUpload.js';
import { drawPack } from '../drawPack.js';

const PACK_COLORS = {
  Paracetamol: '#1f5fa8',
  Ibuprofen: '#c62f4b',
  Cetirizine: '#12866b',
  Guaifenesin: '#6a3fa0',
  'Vitamin D3': '#d97706',
  'Paracetamol for children': '#d6457f',
};

export default async ({ productNamed }) => {
  for (const [name, color] of Object.entries(PACK_COLORS)) {
    const product = productNamed(name);
    await setPhoto(
      { tenantId: product.tenantId },
      product.id,
      asUpload(await drawPack(product, color)),
    );
  }
};
