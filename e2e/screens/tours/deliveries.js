import { back, close, discard, item, press, section, see, tab } from '../steps.js';

const INVOICE = [
  'Description,Qty,Free,Unit price,Batch,Expiry',
  'Paracetamol 500 mg,10,1,1.30,P2291,06/2031',
  'Cotton wool 100 g,6,,0.90,,',
  'Total,,,18.40,,',
].join('\n');

const chooseFile = async guide => {
  const [chooser] = await Promise.all([
    guide.page.waitForEvent('filechooser'),
    press('imports.chooseFile')(guide),
  ]);
  await chooser.setFiles({
    name: 'invoice.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(INVOICE),
  });
};

export default [
  {
    name: 'Deliveries',
    login: 'procurement',
    stops: {
      'Procurement: deliveries': [
        section('Procurement'),
        tab('procurement.tab.deliveries'),
        item('INV-20931'),
      ],
      'Procurement: corrected delivery': [item('AG-55120'), see('deliveries.history.title')],
      'Procurement: booked in error': [press('deliveries.cancel.open')],
      CorrectDelivery: [close, item('INV-20931'), press('deliveries.correction.open')],
      'ReceiveDelivery: without an order': [back, press('deliveries.new')],
      'ReceiveDelivery: columns': [
        press('deliveries.file.open'),
        chooseFile,
        see('imports.hasHeader'),
      ],
      'ReceiveDelivery: from a file': [
        press('deliveries.file.add'),
        see('deliveries.file.noMatch'),
      ],
      Delivery: [
        back,
        discard,
        tab('procurement.tab.closed'),
        item('Northline'),
        item('INV-20874'),
      ],
    },
  },
];
