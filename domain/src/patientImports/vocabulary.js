import { bareWord } from '../sheets/cellText.js';

// "Patient first name", "Nom du patient" and "Allergy 2" say no more than their core.
const keyOf = header =>
  bareWord(header.replace(/[([].*/, ''))
    .replace(/^(patient|customer|client)(?=..)|(du|dela)(patient|client)e?$/, '')
    .replace(/^(allerg\D+)\d+$/, '$1');

export const PATIENT_VOCABULARY = {
  words: {
    fullName:
      'fullname nomcomplet nometprenom nometprenoms nomprenom prenomnom prenometnom name names nom noms patient customer client',
    firstName:
      'firstname firstnames givenname givennames forename forenames first fname prenom prenoms',
    middleName: 'middlename middlenames middle othername othernames deuxiemeprenom',
    lastName: 'lastname surname familyname last lname nomdusage nomdefamille',
    dob: 'dateofbirth birthdate dob birthday born datedenaissance datenaissance naissance ddn nele neele ne',
    sex: 'sex gender sexe genre',
    phone:
      'mobile mobilephone mobilenumber mobileno cell cellphone phone phonenumber phoneno telephone telephonenumber tel telno contactnumber contactno portable telportable numerodetelephone contact',
    address: 'address homeaddress streetaddress address1 addressline1 street adresse adresse1 rue',
    address2: 'address2 addressline2 adresse2 complementdadresse',
    city: 'city town towncity village ville commune',
    postcode: 'postcode postalcode zip zipcode codepostal cp',
    allergies:
      'allergies allergy allergie allergicto knownallergies drugallergies drugallergy medicineallergies medicationallergies foodallergies otherallergies intolerances sensitivities allergiesconnues allergiesmedicamenteuses allergiesalimentaires autresallergies',
    notes:
      'notes note comments comment remarks remarques remarque commentaires commentaire observations',
  },
  numbers: ['dob', 'phone'],
  doubtful: ['allergies'],
  keyOf,
};
