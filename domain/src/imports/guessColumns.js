import { bareWord } from './cellText.js';

// English and French headers as bare words, the most telling first.
const HEADERS = {
  name: 'name productname itemname drugname medicinename brandname tradename nom nomduproduit nomproduit nomcommercial designation libelle denomination product produit item article medicine medicament drug description itemdescription productdescription',
  genericName:
    'genericname generic inn activeingredient ingredient nomgenerique dci principeactif substanceactive molecule',
  strength: 'strength dosage dose concentration',
  form: 'form dosageform forme formegalenique formepharmaceutique',
  category: 'category categorie department famille rayon group groupe',
  price:
    'sellingprice saleprice salesprice retailprice priceincltax priceinclvat prixdeventettc prixventettc prixttc pvttc prixdevente prixvente prixpublic price prix unitprice prixunitaire retail mrp tarif pv',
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
    'costprice unitcost cost purchaseprice buyingprice coutunitaire cout prixdachat prixdachatht prixachat paht pa',
  reorderLevel:
    'reorderlevel reorderpoint minstock minimumstock seuildereapprovisionnement seuildecommande seuil stockminimum stockmini stockmin',
};

// "Price (USD)" is a price.
const keyOf = header => bareWord(header.replace(/[([].*/, ''));

/** The header that seems to hold each field. Of two that read alike, neither is guessed. */
export const guessColumns = headers => {
  const keys = headers.map(keyOf);
  return Object.fromEntries(
    Object.entries(HEADERS).flatMap(([field, known]) => {
      const key = known.split(' ').find(word => keys.includes(word));
      return key && keys.indexOf(key) === keys.lastIndexOf(key)
        ? [[field, headers[keys.indexOf(key)]]]
        : [];
    }),
  );
};
