import { createPerson } from '../../../server/test/support/people.js';
import { demoLogin } from '../../support/openApp.js';
import { choose, close, item, open, press, section, see, type } from '../steps.js';

const newcomer = async () => {
  const { profile } = await (await demoLogin('patient')).get('/me');
  return createPerson({ homeBranchId: profile.homeBranchId });
};

const reachPhoto = ({ page, pattern }) =>
  page.getByText(pattern('products.photo.hint')).scrollIntoViewIfNeeded();

export default [
  {
    name: 'Shop front',
    login: 'patient',
    largeText: true,
    stops: {
      'Pharmacy: front': [section('Pharmacy'), see('shop.front.medicines')],
      'Pharmacy: buy again': [choose('shop.front.buyAgain'), press('shop.cart.addNamed')],
      'Pharmacy: all medicines': [press('shop.front.showAll')],
    },
  },
  {
    name: 'Shop front for a newcomer',
    login: newcomer,
    largeText: true,
    stops: {
      'Pharmacy: welcome': [section('Pharmacy'), see('shop.front.welcomeHint')],
      'Pharmacy: a photo': [type('shop.catalogue.search', 'ibuprofen'), item(/^Ibuprofen 200/)],
      'Pharmacy: found': [close, press('shop.cart.addNamed')],
    },
  },
  {
    name: 'Shop photos',
    login: 'inventory',
    largeText: true,
    stops: {
      'ProductForm: photo': [
        section('Inventory'),
        type('inventory.search', 'Cetirizine'),
        item('Cetirizine'),
        open('inventory.details'),
        reachPhoto,
      ],
    },
  },
];
