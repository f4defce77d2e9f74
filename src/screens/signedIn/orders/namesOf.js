export const namesOf = lines => lines.map(line => line.name).join(', ');
