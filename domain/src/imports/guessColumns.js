import { bareWord, cellText } from './cellText.js';
import { isMeasure } from './doses.js';

// English and French headers as bare words, the most telling first.
const HEADERS = {
  name: 'name productname itemname drugname medicinename brandname tradename nom nomduproduit nomproduit nomcommercial designation libelle denomination product produit item article medicine medicament drug description itemdescription productdescription',
  genericName:
    'genericname generic inn activeingredient ingredient nomgenerique dci principeactif substanceactive molecule',
  strength: 'strength dosage dose concentration',
  form: 'form dosageform forme formegalenique formepharmaceutique',
  category: 'category categorie department famille rayon group groupe',
  price:
    'sellingprice saleprice salesprice retailprice priceincltax priceinclvat prixdeventettc prixventettc prixttc pvttc prixdevente prixvente prixpublic price prix unitprice prixunitaire retail mrp sellingrate salerate salesrate tarif pv',
  taxRate: 'taxrate vatrate tauxdetaxe tauxdetva tauxtva vat tva gst tax taxe',
  rxRequired:
    'rxrequired prescriptionrequired requiresprescription prescriptiononly prescription rxonly rx pom ordonnance surordonnance ordonnancerequise ordonnanceobligatoire',
  sku: 'sku productcode itemcode stockcode codearticle codeproduit reference ref ugs code',
  barcode: 'barcode gtin ean ean13 upc codebarres codebarre codeabarres codeean cip13 codecip cip',
  packSize: 'packsize unitsperpack unitesparboite',
  orderMultiple: 'ordermultiple multipledecommande colisage',
  qty: 'qty quantity openingstock onhand qtyonhand quantityonhand stockqty stock quantite qte quantiteenstock stockinitial',
  batchNo: 'batchno batchnumber batch lot lotno lotnumber numerodelot nodelot ndelot nolot nlot',
  expiry:
    'expiry expirydate expiration expirationdate expdate expires exp peremption datedeperemption dateperemption datedexpiration dlu dlc',
  costPrice:
    'costprice unitcost cost purchaseprice purchaserate buyingprice coutunitaire cout prixdachat prixdachatht prixachat paht pa',
  reorderLevel:
    'reorderlevel reorderpoint minstock minimumstock seuildereapprovisionnement seuildecommande seuil stockminimum stockmini stockmin',
};

const WORDS = Object.fromEntries(
  Object.entries(HEADERS).map(([field, words]) => [field, words.split(' ')]),
);

// "Price (USD)" is a price.
const keyOf = header => bareWord(header.replace(/[([].*/, ''));

/** The headers that could hold each field: the most telling ones, and for the price all, since "Price" may be a cost. */
export const candidateColumns = headers => {
  const keys = headers.map(keyOf);
  return Object.fromEntries(
    Object.entries(WORDS).flatMap(([field, words]) => {
      const present = words.filter(word => keys.includes(word));
      const wanted = field === 'price' ? present : present.slice(0, 1);
      return wanted.length > 0
        ? [[field, headers.filter((_, index) => wanted.includes(keys[index]))]]
        : [];
    }),
  );
};

/** The header that seems to hold each field. Of two that could, neither is guessed. */
export const guessColumns = headers =>
  Object.fromEntries(
    Object.entries(candidateColumns(headers)).flatMap(([field, [header, another]]) =>
      another ? [] : [[field, header]],
    ),
  );

/** "Unit" often holds "box" or "strip", so the strength's unit is known by its cells. */
export const guessUnitColumn = ({ headers, rows }, columns) => {
  const holdsMeasures = header => {
    const index = headers.indexOf(header);
    const units = rows.map(row => cellText(row.cells[index])).filter(Boolean);
    return units.filter(isMeasure).length * 2 > units.length;
  };
  return [
    headers[headers.indexOf(columns.strength) + 1],
    ...headers.filter(header => /unit|uom/i.test(header)),
  ]
    .filter(header => header && !Object.values(columns).includes(header))
    .find(holdsMeasures);
};
