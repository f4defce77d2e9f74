const TITLES = /^(dr|doctor|docteur|pr|prof)\b/;

const nameOf = ({ prescriber }) =>
  prescriber
    .normalize('NFD')
    .toLowerCase()
    .trim()
    .replace(TITLES, '')
    .replace(/[\u0300-\u036f'’]/g, '')
    .split(/[\s.,-]+/)
    .filter(word => word.length > 1);

const productsOf = ({ items }) => items.filter(item => !item.cancelled).map(item => item.productId);

const overlap = (one, other) => one.some(value => other.includes(value));

/** Another of a patient's prescriptions that may be this very paper: of the same day and prescriber, with a medicine in common. */
export const findSamePaper = (paper, prescriptions) =>
  prescriptions.find(
    other =>
      other.id !== paper.id &&
      other.issuedOn === paper.issuedOn &&
      overlap(nameOf(paper), nameOf(other)) &&
      overlap(productsOf(paper), productsOf(other)),
  );
