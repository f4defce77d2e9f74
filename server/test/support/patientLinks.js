export const linkCodeOf = async person => (await person.post('/me/link-codes')).code;

/** `client` may be an `attempt`. */
export const enterCode = (client, patient, code, extra) =>
  client.post(`/patients/${patient.id}/link`, { code, ...extra });

export const linkByCode = async ({ pharmacist }, patient, person) =>
  enterCode(pharmacist, patient, await linkCodeOf(person));
