import { linkCodeOf } from '../../../server/test/support/patientLinks.js';
import { createPerson } from '../../../server/test/support/people.js';
import {
  chooseFile,
  close,
  discard,
  item,
  open,
  press,
  section,
  see,
  tab,
  type,
} from '../steps.js';

const LIST = [
  'Surname,First name,DOB,Mobile,Allergies,Insurer',
  'Baptiste,Anne,04/07/1952,207 555 0108,"Penicillin, latex",Harbour Mutual',
  'Okello,John,11/02/1979,207 555 0113,NKDA,',
  'Siddiqui,Omar,09/10/1990,207 555 0195,,',
  'Reyes,Carmen,1964,,,',
].join('\n');

const openRecord = [section('Patients'), type('patients.search', 'joseph'), item('Joseph')];

const typeStrangersCode = async guide =>
  type('patients.link.code', await linkCodeOf(await createPerson()))(guide);

const answerDayFirst = guide => guide.click('radio', guide.pattern('imports.sheet.dayFirst', ''));

export default [
  {
    name: 'Patient links and lists',
    login: 'pharmacist',
    stops: {
      'Patients: a doubtful link': [
        ...openRecord,
        press('patients.link.open'),
        typeStrangersCode,
        press('patients.link.confirm'),
        see('patients.link.anyway'),
      ],
      'Inventory: patients to phone': [
        close,
        discard,
        section('Inventory'),
        tab('inventory.tab.recalls'),
        item('Saline'),
        see('recalls.walkIns.title'),
      ],
    },
  },
  {
    name: 'Patient import',
    login: 'pharmacist',
    stops: {
      PatientImport: [section('Patients'), press('patients.import.open')],
      PatientImportReview: [
        chooseFile('patients.csv', LIST),
        answerDayFirst,
        see('patients.import.ready'),
      ],
    },
  },
  {
    name: 'Patient erasure',
    login: 'admin',
    once: true,
    stops: {
      'Patients: export': [...openRecord, press('patients.export.open')],
      'Patients: erase': [close, press('patients.erase.open')],
    },
  },
  {
    name: 'Patient links at home',
    login: 'patient',
    largeText: true,
    stops: {
      PharmacyRecords: [section('Account'), open('patients.own.title'), see('patients.own.linked')],
      'PharmacyRecords: a code': [press('patients.own.showCode'), see('patients.own.readOut')],
      'PharmacyRecords: end a link': [press('patients.own.end')],
    },
  },
];
