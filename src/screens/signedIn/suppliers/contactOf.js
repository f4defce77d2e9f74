export const contactOf = ({ phone, email, contact }) => phone ?? email ?? contact;
