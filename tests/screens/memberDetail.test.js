import { screen } from '@testing-library/react-native';
import { saveEmergencyContact } from '../../src/services/members/emergencyContacts';
import { endSlots } from '../../src/services/classes/slots';
import {
  createCompleteMemberFixture,
  createMemberFixture,
  MOTHER,
  readHistoryStatuses,
  readProfile,
} from '../support/members';
import { pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { TODAY } from '../support/testPlatform';
import { seedClass } from '../support/testRegister';
import { LAST_WEEK, SEASON_START } from '../support/timetable';

async function openMemberRoute(fixture, path = '') {
  const app = await renderApp(fixture.context, `/members/${fixture.memberId}${path}`);
  return { ...fixture, app };
}

describe('Member Detail', () => {
  test('explains an unknown member id', async () => {
    await openMemberRoute({ ...(await createMemberFixture()), memberId: 'unknown' });

    expect(await screen.findByText('This member is no longer in your register.')).toBeOnTheScreen();
  });

  test('archives and unarchives the member', async () => {
    const fixture = await openMemberRoute(await createMemberFixture());

    await pressControl('More actions');
    await pressControl('Archive');
    expect((await readProfile(fixture)).archived).toBe(true);
    await pressControl('Unarchive');

    expect((await readProfile(fixture)).archived).toBe(false);
  });

  test('shows that a class of the member has ended', async () => {
    const fixture = await createMemberFixture({ statuses: ['present'] });
    await endSlots(fixture.context, { slotIds: [fixture.slotId], toDate: LAST_WEEK });

    await openMemberRoute(fixture);

    expect(await screen.findByText('Ended')).toBeOnTheScreen();
  });

  test('offers no enrolment in an ended class', async () => {
    const fixture = await createMemberFixture();
    const slot = { fromDate: SEASON_START, toDate: LAST_WEEK };
    await seedClass(fixture.context, { names: [], activity: { name: 'Aikido' }, slot });
    await seedClass(fixture.context, { names: [], activity: { name: 'Futsal' } });
    await openMemberRoute(fixture);

    await pressControl('Enrol');

    expect(await screen.findByText('Futsal')).toBeOnTheScreen();
    expect(screen.queryByText('Aikido')).not.toBeOnTheScreen();
  });

  test('shares the data export', async () => {
    const { context } = await openMemberRoute(await createMemberFixture());

    await pressControl('More actions');
    await pressControl('Export this member’s data');

    expect(context.platform.shareSheet.sharedFiles).toMatchObject([
      { mimeType: 'application/pdf' },
    ]);
  });

  test('justifies an absence from the history', async () => {
    await openMemberRoute(await createMemberFixture({ statuses: ['absent_unjustified'] }));

    await pressControl(/^Wed 3 Mar, Unjustified/);
    await pressControl('Sick', 'checkbox');
    await pressControl('Justify this absence');

    expect(await screen.findByLabelText('Wed 3 Mar, Justified, Judo U12 · Sick')).toBeOnTheScreen();
  });

  test('filters the full history by status', async () => {
    await openMemberRoute(await createMemberFixture({ statuses: ['present', 'late'] }), '/history');

    await pressControl('Late', 'checkbox');

    expect(await screen.findByText('Wed 3 Mar')).toBeOnTheScreen();
    expect(screen.queryByText('Wed 24 Feb')).toBeNull();
  });
});

describe('record forms', () => {
  test('adds an emergency contact', async () => {
    const fixture = await openMemberRoute(await createMemberFixture());

    await pressControl('Add an emergency contact');
    await typeText('Name', MOTHER.name);
    await pressControl('Mother', 'checkbox');
    await typeText('Phone', MOTHER.phone);
    await pressControl('Save');

    expect(await screen.findByText('Mother · 06 39 98 12 34')).toBeOnTheScreen();
    expect((await readProfile(fixture)).contacts).toMatchObject([MOTHER]);
  });

  test('edits an observation', async () => {
    const fixture = await openMemberRoute(await createCompleteMemberFixture());

    await pressControl(/^Ready for the orange belt/);
    await typeText('Observation', 'Passed the orange belt');
    await pressControl('Save');

    expect((await readProfile(fixture)).observations).toMatchObject([
      { date: TODAY, text: 'Passed the orange belt' },
    ]);
  });

  test('keeps the duration when the start date moves past the end date', async () => {
    await openMemberRoute(await createMemberFixture(), '/exemption');

    await pickDateTime('Start date', '2027-04-01');

    expect(screen.getByLabelText('End date, 7 Apr 2027')).toBeOnTheScreen();
  });

  test.each([
    ['Change to exempt', 'exempt'],
    ['Keep the absence', 'absent_unjustified'],
  ])('after "%s", an absence under a new exemption is %s', async (answer, expectedStatus) => {
    const fixture = await createMemberFixture({ statuses: ['absent_unjustified'] });
    await openMemberRoute(fixture, '/exemption');

    await pickDateTime('Start date', '2027-03-01');
    await pressControl('Save');
    await pressControl(answer);

    expect((await readProfile(fixture)).exemptions).toHaveLength(1);
    expect(await readHistoryStatuses(fixture)).toEqual([expectedStatus]);
  });

  test.each([
    ['exemption', 'exemptions', 'Note'],
    ['contact', 'contacts', 'Name'],
    ['observation', 'observations', 'Observation'],
  ])('deletes an edited %s and closes its form', async (routeName, listName, fieldLabel) => {
    const fixture = await createCompleteMemberFixture();
    const [record] = (await readProfile(fixture))[listName];
    const { app } = await openMemberRoute(fixture, `/${routeName}?recordId=${record.id}`);
    await typeText(fieldLabel, 'Edited');

    await pressControl(`Delete this ${routeName}`);
    await pressControl('Delete');

    expect((await readProfile(fixture))[listName]).toEqual([]);
    expect(app.getPathname()).toBe('/');
  });
});

describe('the status sheet of the roll', () => {
  async function openStatusSheet({ context, sessionKey }, controlName) {
    const app = await renderApp(context, `/roll/${sessionKey}`);
    await pressControl(controlName);
    return app;
  }

  test('calls the only contact in two taps', async () => {
    const fixture = await createMemberFixture();
    await saveEmergencyContact(fixture.context, { ...MOTHER, memberId: fixture.memberId });
    const openUrl = jest.spyOn(fixture.context.platform.linking, 'openUrl');

    await openStatusSheet(fixture, 'Status of Jade Chevalier');
    await pressControl('Call Claire Chevalier');

    expect(openUrl).toHaveBeenCalledWith('tel:0639981234');
  });

  test('calls the second of several contacts in two taps', async () => {
    const fixture = await createCompleteMemberFixture();
    const father = { memberId: fixture.memberId, name: 'Marc', phone: '+33 6.39.98.00.01' };
    await saveEmergencyContact(fixture.context, father);
    const openUrl = jest.spyOn(fixture.context.platform.linking, 'openUrl');

    await openStatusSheet(fixture, 'Medical alert for Jade Chevalier');
    await pressControl('Call Marc');

    expect(openUrl).toHaveBeenCalledWith('tel:+33639980001');
  });

  test('shows the number when the device rejects the call', async () => {
    const fixture = await createCompleteMemberFixture();
    fixture.context.platform.linking.openUrl = () => Promise.reject(new Error('no tel: handler'));

    await openStatusSheet(fixture, 'Medical alert for Jade Chevalier');
    await pressControl('Call Claire Chevalier');

    expect(screen.getByRole('heading', { name: MOTHER.phone })).toBeOnTheScreen();
  });

  test('shows the absence streak', async () => {
    const statuses = ['present', 'absent_unjustified', 'absent_unjustified'];

    await openStatusSheet(await createMemberFixture({ statuses }), 'Status of Jade Chevalier');

    expect(await screen.findByText('Missed the last 2 sessions')).toBeOnTheScreen();
  });

  test('opens the profile', async () => {
    const fixture = await createMemberFixture();
    const app = await openStatusSheet(fixture, 'Status of Jade Chevalier');

    await pressControl('Profile of Jade Chevalier');

    expect(app.getPathname()).toBe(`/members/${fixture.memberId}`);
  });
});
