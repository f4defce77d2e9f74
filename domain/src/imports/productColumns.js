import { cellText } from '../sheets/cellText.js';
import { findTable } from '../sheets/findTable.js';
import { isMeasure } from './doses.js';

const WITH_TAX = 'priceincltax priceinclvat prixdeventettc prixventettc prixttc pvttc';
const WITHOUT_TAX =
  'priceexcltax priceexclvat pricebeforetax prixdeventeht prixventeht prixht pvht prixavanttaxes';

// A header that says the opposite of the pharmacy's setting is never taken for the price.
const priceWords = byTax =>
  `sellingprice saleprice salesprice retailprice ${byTax} prixdevente prixvente prixpublic price prix unitprice prixunitaire retail mrp sellingrate salerate salesrate tarif pv`;

const WORDS = {
  name: 'name productname itemname drugname medicinename brandname tradename nom nomduproduit nomproduit nomcommercial designation libelle denomination product produit item article medicine medicament drug description itemdescription productdescription',
  genericName:
    'genericname generic inn activeingredient ingredient nomgenerique dci principeactif substanceactive molecule',
  strength: 'strength dosage dose concentration',
  form: 'form dosageform forme formegalenique formepharmaceutique',
  category: 'category categorie department famille rayon group groupe',
  price: priceWords(WITH_TAX),
  taxRate: 'taxrate vatrate tauxdetaxe tauxdetva tauxtva vat tva gst tax taxe',
  rxRequired:
    'rxrequired prescriptionrequired requiresprescription prescriptiononly prescription rxonly rx pom ordonnance surordonnance ordonnancerequise ordonnanceobligatoire',
  sku: 'sku productcode itemcode stockcode codearticle codeproduit reference ref ugs code',
  barcode: 'barcode gtin ean ean13 upc codebarres codebarre codeabarres codeean cip13 codecip cip',
  packSize: 'packsize unitsperpack unitesparboite',
  orderMultiple: 'ordermultiple multipledecommande colisage',
  sellLoose:
    'soldloose sellloose loosesale loosesales allowloose splitpack splittable vendualunite ventealunite venduaudetail venteaudetail deconditionnable deconditionne',
  loosePrice:
    'looseprice looseunitprice pricepertablet pricepertab tabletprice priceperpiece prixaudetail prixparcomprime prixducomprime',
  tracking: 'stockkeeping tracking stocktracking suividustock suividestock suivi',
  counterOnly:
    'counteronly instoreonly hidefromshop aucomptoirseulement comptoirseulement aucomptoiruniquement comptoiruniquement',
  controlled:
    'controlled controlleddrug controlledproduct controlledsubstance narcotic stupefiant stupefiants',
  shelf:
    'shelf shelflocation shelfno binlocation bin rack rackno location emplacement etagere casier',
  otherBarcodes:
    'otherbarcodes otherbarcode additionalbarcodes alternatebarcodes alternatebarcode altbarcode secondbarcode barcode2 ean2 autrescodesbarres autrecodebarres codebarres2 codebarre2',
  qty: 'qty quantity openingstock onhand qtyonhand quantityonhand stockqty stock quantite qte quantiteenstock stockinitial',
  looseQty:
    'looseunits looseqty loosequantity loosestock loosetablets loosetabs loose unitesaudetail quantiteaudetail qteaudetail qtedetail unitesenvrac vrac',
  batchNo: 'batchno batchnumber batch lot lotno lotnumber numerodelot nodelot ndelot nolot nlot',
  expiry:
    'expiry expirydate expiration expirationdate expdate expires exp peremption datedeperemption dateperemption datedexpiration dlu dlc',
  costPrice:
    'costprice unitcost cost purchaseprice purchaserate buyingprice coutunitaire cout prixdachat prixdachatht prixachat paht pa',
  reorderLevel:
    'reorderlevel reorderpoint minstock minimumstock seuildereapprovisionnement seuildecommande seuil stockminimum stockmini stockmin',
};

export const PRODUCT_VOCABULARY = {
  words: WORDS,
  numbers: ['price', 'qty', 'costPrice'],
  // "Price" may be a cost.
  doubtful: ['price'],
};

/** "Unit" often holds "box" or "strip", so the strength's unit is known by its cells. */
const guessUnitColumn = ({ headers, rows, columns }) => {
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

/** The table of products in a sheet, with the `priceColumns` to choose from. */
export const findProductTable = (sheet, choices, pricesIncludeTax = true) => {
  const words = pricesIncludeTax ? WORDS : { ...WORDS, price: priceWords(WITHOUT_TAX) };
  const table = findTable(sheet, { ...PRODUCT_VOCABULARY, words }, choices);
  const strengthUnit = table.columns.strength && guessUnitColumn(table);
  return {
    ...table,
    columns: { ...(strengthUnit && { strengthUnit }), ...table.columns },
    priceColumns: table.candidates.price ?? [],
  };
};
