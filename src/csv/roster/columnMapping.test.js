import { parseLines } from '../../../tests/support/rosters';

// Headings are in the style of each system's export. Every row describes the same invented child.

const CHILD = { firstName: 'Inès', lastName: 'Aubert', birthDate: '2015-06-24' };
const MOTHER = { name: 'Anne Roux', phone: '0639980001' };
const FATHER = { name: 'Paul Aubert', phone: '0639980002' };

test.each([
  [
    'SIECLE',
    "Sexe;Nom de famille;Nom d'usage;Prénom 1;Prénom 2;Date de naissance;Commune de naissance;Division;Civilité repr. légal;Nom de famille repr. légal;Nom d'usage repr. légal;Prénom repr. légal;Tel mobile repr. légal;Nom de famille autre repr. légal;Prénom autre repr. légal;Tel mobile autre repr. légal;Nom de famille resp. financ.",
    'F;Aubert;;Inès;Rose;24/06/2015;Lyon;6B;MME;Roux;Aubert;Anne;0639980001;Aubert;Paul;0639980002;Roux',
    {
      sex: 'female',
      address: null,
      phone: null,
      groups: ['6B'],
      emergencyContacts: [MOTHER, FATHER],
    },
  ],
  [
    'EcoleDirecte',
    'Nom responsable;Prénom responsable;Portable responsable;Nom élève;Prénom élève;Né(e) le;Classe',
    'Roux;Anne;639980001;Aubert;Inès;24/06/15;6B',
    { phone: null, emergencyContacts: [MOTHER] },
  ],
  [
    'HelloAsso',
    "Date de la commande;Nom payeur;Prénom payeur;Email payeur;Date de naissance payeur;Nom participant;Prénom participant;Date de naissance de l'enfant;Nom et prénom du responsable légal;Téléphone en cas d'urgence",
    '02/09/2026 18:04;Roux;Anne;roux@example.org;13/01/1980;Aubert;Inès;24/06/2015;Anne Roux;0639980001',
    { email: 'roux@example.org', emergencyContacts: [MOTHER] },
  ],
  [
    'AssoConnect',
    'ID du Contact;Nom;Prénom;Email;Téléphone fixe;Téléphone mobile;Date de naissance;Adresse;Code postal;Ville;Pays',
    '81;Aubert;Inès;a@example.org;0199000001;+33639980003;2015-06-24 00:00:00;4 rue Haute;75011;Paris;FR',
    { licenceNo: null, phone: '+33639980003', address: '4 rue Haute, 75011 Paris' },
  ],
  [
    'SportEasy',
    'Nom;Prénom;Rôle;Équipes;Date de naissance;N° de maillot;Numéro de licence;Parent 1 - Nom;Parent 1 - Prénom;Parent 1 - Téléphone;Parent 2 - Nom;Parent 2 - Prénom;Parent 2 - Téléphone',
    'Aubert;Inès;Joueur;U12 A;24/06/2015;7;0048;Roux;Anne;0639980001;Aubert;Paul;0639980002',
    { licenceNo: '0048', groups: ['U12 A'], emergencyContacts: [MOTHER, FATHER] },
  ],
  [
    'Kalisport',
    'NOM;PRENOM;DATE_NAISSANCE;NUM_LICENCE;CATEGORIE;NOM_MERE;PRENOM_MERE;PORTABLE_MERE;NOM_PERE;PRENOM_PERE;PORTABLE_PERE',
    'Aubert;Inès;24/06/2015;BC150048;U13F;Roux;Anne;0639980001;Aubert;Paul;0639980002',
    {
      licenceNo: 'BC150048',
      category: 'U13F',
      emergencyContacts: [
        { ...MOTHER, relation: 'Mère' },
        { ...FATHER, relation: 'Père' },
      ],
    },
  ],
  [
    'a French federation',
    'Nom club;Numéro personne;Civilité;Nom, prénom;Né(e) le;Lieu de naissance;Type licence;Nom, prénom repr légal 1;Tel mobile repr légal 1',
    'AS Lyon;9600000001;Mme;Aubert Inès;24/06/2015;Lyon;Libre;Anne Roux;0639980001',
    { licenceNo: '9600000001', sex: 'female', emergencyContacts: [MOTHER] },
  ],
  [
    'TeamSnap',
    'First,Last,Address,City,State,Zip,Birthdate,Jersey Number,Email,Phone Number,Contact 1 Name,Contact 1 Email,Contact 1 Phone,Contact 2 Name,Contact 2 Cell',
    'Inès,Aubert,12 Elm St,Salem,OR,97301,6/24/15,7,,,Anne Roux,roux@example.org,0639980001,Paul Aubert,0639980002',
    {
      address: '12 Elm St, Salem, OR, 97301',
      email: 'roux@example.org',
      emergencyContacts: [MOTHER, FATHER],
    },
  ],
  [
    'Spond',
    "Member's name,Date of birth,Groups,Cell,Guardian 1 - Name,Guardian 1 - Cell",
    'Inès Aubert,24 Jun 2015,Juniors,,Anne Roux,0639980001',
    { phone: null, emergencyContacts: [MOTHER] },
  ],
  [
    'SportsEngine',
    'Account First Name,Account Last Name,Athlete First Name,Athlete Last Name,Athlete Date of Birth,Parent/Guardian 1 First Name,Parent/Guardian 1 Last Name,Parent/Guardian 1 Cell Phone',
    'Paul,Aubert,Inès,Aubert,"June 24, 2015",Anne,Roux,0639980001',
    { emergencyContacts: [MOTHER] },
  ],
  [
    'SIMS',
    'Name,Preferred Forename,Legal Forename,Legal Surname,DOB,Gender,Reg',
    '"Aubert, Nessa",Nessa,Inès,Aubert,24 June 2015,F,7B',
    { sex: 'female', groups: ['7B'] },
  ],
  [
    'Arbor',
    'Student,Year Group,Date of Birth,Primary Guardian 1,Primary Guardian 1 Relationship,Primary Guardian 1 Telephone Number',
    'Aubert Inès,Year 7,24-Jun-15,Anne Roux,Mother,0639980001',
    { category: 'Year 7', emergencyContacts: [{ ...MOTHER, relation: 'Mother' }] },
  ],
  [
    'PowerSchool',
    'Student_Number\tLastFirst\tDOB\tHome_Phone\tMother\tEmerg_Contact_1\tEmerg_Phone_1',
    '1204\tAubert, Inès\t06/24/2015\t202-555-0143\tRoux, Anne\tPaul Aubert\t0639980002',
    { phone: '202 555 0143', emergencyContacts: [FATHER] },
  ],
  [
    'Google Forms',
    "Timestamp,Email Address,Your name,What is your child's full name?,Child's date of birth,Parent/Carer name,Emergency contact number,Any allergies or medical conditions?",
    '9/2/2026 18:04:11,roux@example.org,Anne Roux,Inès Aubert,6/24/2015,Anne Roux,0639980001,Asthma',
    { medicalAlert: 'Asthma', emergencyContacts: [MOTHER] },
  ],
  [
    'a form filled in by a parent',
    "Nom;Prénom;Date de naissance;Nom de l'enfant;Prénom de l'enfant;Date de naissance de l'enfant",
    'Roux;Anne;13/01/1980;Aubert;Inès;24/06/2015',
    {},
  ],
  ['a sheet with Name and Surname', 'Name,Surname,Born', 'Inès,Aubert,42179', {}],
  [
    'a sheet with a full and a first name',
    'Name,First name,Born',
    'Inès Aubert,Inès,2015-06-24',
    {},
  ],
])('maps the columns of %s', async (_system, header, row, expectedFields) => {
  expect(await parseLines([header, row])).toMatchObject({
    members: [{ ...CHILD, ...expectedFields }],
    errors: [],
  });
});

test("does not take a payer's name for the member's", async () => {
  expect((await parseLines(['Nom payeur;Prénom payeur', 'Roux;Anne'])).tableError.code).toBe(
    'rosterImport.errors.noNameColumn',
  );
});

test.each([
  ['Licence', 'Loisir U12', null],
  ['Naissance', '2015', null],
  ['Adhérent', 'Oui', null],
  ['Contact', '06 39 98 00 01', 'phone'],
])('maps %j above %j to %s', async (heading, value, expectedField) => {
  const { table } = await parseLines([`Nom;${heading}`, `ROUX Léa;${value}`]);

  expect(table.columns.map((column) => column.field)).toEqual(['fullName', expectedField]);
});

test('uses the chosen fields', async () => {
  const fieldByColumnIndex = { 0: 'lastName', 1: 'firstName', 2: null };

  expect(
    (await parseLines(['First,Last,Email', 'Aubert,Inès,nope'], { fieldByColumnIndex })).members,
  ).toMatchObject([{ firstName: 'Inès', lastName: 'Aubert', email: null }]);
});
