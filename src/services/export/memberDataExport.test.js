import fs from 'node:fs';
import {
  createCompleteMemberFixture,
  createMemberFixture,
  PHOTO_BASE64,
} from '../../../tests/support/members';
import { TODAY } from '../../../tests/support/testPlatform';
import { exportMemberData } from './memberDataExport';
import { saveObservation } from '../members/observations';

/** Returns the shared file with its `html`, which the fake printer writes as the PDF's content. */
async function exportFixtureMember({ context, memberId }, language = 'en') {
  await exportMemberData(context, { memberId, language });
  const [file] = context.platform.shareSheet.sharedFiles;
  return { ...file, html: fs.readFileSync(file.uri, 'utf8') };
}

test('shares a PDF named after the member', async () => {
  expect(await exportFixtureMember(await createMemberFixture())).toMatchObject({
    fileName: 'Jade-Chevalier-personal-data.pdf',
    mimeType: 'application/pdf',
  });
});

test('includes every field and record of the member', async () => {
  const expectedTexts = [
    ...['Jade Chevalier', PHOTO_BASE64, '4 June 2015', 'Female', '0482913', '06 39 98 45 67'],
    ...['jade@example.org', '4 rue des Lilas', 'Leaves at 18:00', 'Asthma'],
    ...['Juniors', 'Competition', 'Claire Chevalier', 'Mother', '06 39 98 12 34', 'Wed 17:00'],
    ...['Sprained wrist', 'Ready for the orange belt', '3 Mar 2027', 'Absent, unjustified'],
  ];

  const { html } = await exportFixtureMember(await createCompleteMemberFixture());

  expect(expectedTexts.filter((text) => !html.includes(text))).toEqual([]);
});

test('names no other member', async () => {
  const { html } = await exportFixtureMember(await createCompleteMemberFixture());

  expect(html).not.toMatch(/Malo|Bernard/);
});

test('uses the given language', async () => {
  const { html } = await exportFixtureMember(await createCompleteMemberFixture(), 'fr');

  expect(html).toContain('Absence injustifiée');
});

test('escapes markup in the text of a record', async () => {
  const fixture = await createMemberFixture();
  const { context, memberId } = fixture;
  await saveObservation(context, { memberId, date: TODAY, text: '<b>A & B</b>' });

  const { html } = await exportFixtureMember(fixture);

  expect(html).toContain('&lt;b&gt;A &amp; B&lt;/b&gt;');
});
