import { parseColumn } from '../../../tests/support/rosters';

const readMember = async (heading, value) => (await parseColumn(heading, [value])).members[0];

test.each([
  ['(202) 555-0143', '202 555 0143'],
  ['06.39.98.00.01', '06.39.98.00.01'],
  ['06/39/98/00/01', '06 39 98 00 01'],
  ['\u202A06\u00A039\u00A098\u00A000\u00A001\u202C', '06 39 98 00 01'],
  ['+33 (0)6 39 98 00 01', '+33 6 39 98 00 01'],
  ["'0639980001", '0639980001'],
  ['639980001', '0639980001'],
  ['33639980001', '+33639980001'],
  ['7025550143', '7025550143'],
  ['06 39 98 00 01 / 06 39 98 00 02', '06 39 98 00 01'],
  ['06 39 98 00 01 (maman)', '06 39 98 00 01'],
  ['N/A', null],
])('reads the phone %j as %j', async (text, expectedPhone) => {
  expect((await readMember('Téléphone', text)).phone).toBe(expectedPhone);
});

test('prefers a mobile to a landline, and falls back on the landline', async () => {
  const { members } = await parseColumn('Tél. fixe\tPortable', [
    '0199000001\t0639980001',
    '0199000002\t',
  ]);

  expect(members.map((member) => member.phone)).toEqual(['0639980001', '0199000002']);
});

test.each(['a@example.org; b@example.org', 'Dana <a@example.org>'])(
  'reads the first address of %j',
  async (text) => {
    expect((await readMember('Email', text)).email).toBe('a@example.org');
  },
);

test.each([
  ['Fille', 'Garçon'],
  ['F', 'G'],
  ['G', 'B'],
  ['2', '1'],
  ['Mme', 'M.'],
])('reads %j and %j as female and male', async (...texts) => {
  expect((await parseColumn('Sexe', texts)).members.map((member) => member.sex)).toEqual([
    'female',
    'male',
  ]);
});

test('leaves an undisclosed sex empty', async () => {
  expect((await readMember('Gender', 'Prefer not to say')).sex).toBeNull();
});

test.each(['None', 'RAS', 'aucune', '-'])('raises no medical alert for %j', async (text) => {
  expect((await readMember('Allergies', text)).medicalAlert).toBeNull();
});

test('joins the parts of an address', async () => {
  expect((await readMember('Adresse\tCP\tVille', '4 rue Haute\t75011\tParis')).address).toBe(
    '4 rue Haute, 75011 Paris',
  );
});

test.each([
  ['Tél. mère', '0639980001', { name: 'Mère', relation: 'Mère' }],
  ['Emergency contact', 'Dana Brooks - 0639980001', { name: 'Dana Brooks', relation: null }],
  [
    'Emergency contact\tRelationship\tPhone',
    'Dana\tAunt\t0639980001',
    { name: 'Dana', relation: 'Aunt' },
  ],
  ['Last name\tFirst name\tPhone', 'Roux\tAnne\t0639980001', { name: 'Anne Roux', relation: null }],
])('reads a contact under %j', async (headings, values, expectedContact) => {
  expect(await readMember(headings, values)).toMatchObject({
    lastName: 'Aubert',
    phone: null,
    emergencyContacts: [{ ...expectedContact, phone: '0639980001' }],
  });
});

test('creates no contact without a phone number', async () => {
  expect((await readMember('Parent name\tParent phone', 'Dana\t')).emergencyContacts).toEqual([]);
});

test('reads a lone "Contact number" as the member\'s', async () => {
  expect(await readMember('Contact number', '07700 900123')).toMatchObject({
    phone: '07700 900123',
    emergencyContacts: [],
  });
});

test('imports a member whose parent has an unfilled phone mask, without the contact', async () => {
  expect((await parseColumn('Parent phone', ['(   )    -'])).members).toMatchObject([
    { emergencyContacts: [] },
  ]);
});
