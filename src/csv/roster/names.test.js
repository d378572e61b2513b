import { parseLines } from '../../../tests/support/rosters';

async function readNames(lines, choices) {
  return (await parseLines(lines, choices)).members.map(
    (member) => `${member.firstName}|${member.lastName}`,
  );
}

test.each([
  ['Élève', 'DE LA TOUR Marie Anaïs', 'Marie Anaïs|DE LA TOUR'],
  ['Élève', 'Marie de LA TOUR', 'Marie|de LA TOUR'],
  ['Élève', 'de LA TOUR Marie', 'Marie|de LA TOUR'],
  ['Name', 'McDONALD John', 'John|McDONALD'],
  ['Name', 'van der Berg, Mary Jane', 'Mary Jane|van der Berg'],
  ['Name', 'King, Jr., Martin', 'Martin|King Jr.'],
  ['Name', 'Martin King, Jr.', 'Martin|King Jr.'],
  ['Name', 'John Smith III', 'John|Smith III'],
  ['Name', 'Mary Jane Watson', 'Mary Jane|Watson'],
  ['Name', 'Ben van Dijk', 'Ben|van Dijk'],
  ['Name', '12. Ava Brooks (captain)', 'Ava|Brooks'],
  ['Nom Prénom', 'Le Gall Youenn', 'Youenn|Le Gall'],
  ['Prénom Nom', 'YOUENN LE GALL', 'YOUENN|LE GALL'],
  ['Nom', 'Léa Martin', 'Léa|Martin'],
  ['Name', 'Martin Léa', 'Léa|Martin'],
])('splits, under %j, %j', async (heading, name, expectedName) => {
  expect(await readNames([heading, name])).toEqual([expectedName]);
});

test('reads short capitals as initials in a column without upper-case surnames', async () => {
  expect((await readNames(['Name', 'AJ Smith', 'Ava Brooks']))[0]).toBe('AJ|Smith');
});

test('gives an unmarked name the order of the marked ones', async () => {
  expect((await readNames(['Name', 'LY Anh', 'ROUX Adam', 'Thomas Robin']))[2]).toBe(
    'Robin|Thomas',
  );
});

test('uses the chosen order', async () => {
  expect(await readNames(['Name', 'Thomas Robin'], { nameOrder: 'lastFirst' })).toEqual([
    'Robin|Thomas',
  ]);
});

test('asks no question when every surname is marked', async () => {
  expect((await parseLines(['Name', 'ROUX Adam', 'Simon, Lina'])).nameQuestion).toBeUndefined();
});

test.each([
  ['Tom', 'lastName'],
  ['DUPONT', 'firstName'],
])('reports the single word %j as missing its %s', async (name, field) => {
  expect((await parseLines(['Élève', 'ROUX Adam', 'SIMON Lina', name])).errors).toMatchObject([
    { line: 4, field },
  ]);
});
