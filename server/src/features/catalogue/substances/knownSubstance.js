import { Refusal } from '@ambervial/domain/errors';

/** The reference's own name for what a pharmacist chose in `field`. */
export const knownSubstance = (reference, name, field) => {
  const substance = reference.substanceNamed(name) ?? reference.substanceNamed(name.toLowerCase());
  if (!substance) {
    throw new Refusal('checks.refusal.unknownSubstance', { name }, { field });
  }
  return substance.name;
};
