import { recognizeHeading } from './headings';
import { HEADING_SYNONYMS } from './synonyms';

test.each(Object.entries(HEADING_SYNONYMS))('recognises every synonym of %s', (kind, synonyms) => {
  expect(synonyms.filter((synonym) => recognizeHeading(synonym)?.kind !== kind)).toEqual([]);
});

test.each([
  ['FIRSTNAME', 'firstName'],
  ['first_name *', 'firstName'],
  ["Prénom de l'enfant :", 'firstName'],
  ['Child’s last name', 'lastName'],
  ['Legal Surname', 'lastName'],
  ['NOMELEVE', 'lastName'],
  ['Nom et prénom', 'lastFirstName'],
  ['Licencié(e)', 'person'],
  ['DATEDENAISSANCE', 'birthDate'],
  ['Date de naissance (JJ/MM/AAAA)', 'birthDate'],
  ['D.O.B.', 'birthDate'],
  ['N° de tél. portable', 'phone'],
  ['Nº licence', 'licenceNo'],
  ['Numéro de licence FFME', 'licenceNo'],
  ['Adresse E-mail', 'email'],
])("reads %j as the member's %s", (heading, kind) => {
  const meaning = recognizeHeading(heading);

  expect([meaning.kind, meaning.role]).toEqual([kind, undefined]);
});

test.each([
  ['Nom (payeur)', { kind: 'lastName', role: 'payer' }],
  ['Tél. de la mère', { kind: 'phone', role: 'mother' }],
  ['Parent/Guardian 2 First Name', { kind: 'firstName', role: 'parent', ordinal: 2 }],
  ['Prénom autre repr. légal', { kind: 'firstName', role: 'parent', ordinal: 2 }],
  ['Emergency contact number', { kind: 'phone', role: 'emergency' }],
  ["Personne à prévenir en cas d'urgence", { kind: 'person', role: 'emergency' }],
])("reads %j as someone else's", (heading, expectedMeaning) => {
  expect(recognizeHeading(heading)).toMatchObject(expectedMeaning);
});

test.each([
  'Nom du club',
  'School name',
  'Username',
  'Lieu de naissance',
  'Année de naissance',
  'Date de la commande',
  'Type licence',
  'Player number',
  'Adhérent validé',
  'Numéro',
  '28 élèves',
])('does not recognise %j', (heading) => {
  expect(recognizeHeading(heading)).toBeNull();
});
