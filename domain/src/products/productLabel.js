const squeezed = words => words.toLowerCase().replace(/\s/g, '');

/** "Amlodipine 5 mg": a product's or medicine's name with its strength, unless the name already has it. */
export const productLabel = ({ name, strength }) =>
  !strength || squeezed(name).includes(squeezed(strength)) ? name : `${name} ${strength}`;
