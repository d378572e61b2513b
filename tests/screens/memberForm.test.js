import { screen } from '@testing-library/react-native';
import { listMembers } from '../../src/services/members/members';
import {
  createCompleteMemberFixture,
  createMemberFixture,
  PHOTO_BYTES,
  readProfile,
} from '../support/members';
import { writeTemporaryFile } from '../support/node/files';
import { pickDateTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { failStatements } from '../support/statements';
import { createFreeContext } from '../support/subscription';
import { createTestContext } from '../support/testRegister';

async function openFormWithName(context, firstName = 'Maya', lastName = 'Nguyen') {
  const app = await renderApp(context, '/members/new');
  await typeText('First name', firstName);
  await typeText('Last name', lastName);
  return app;
}

async function readMaya(context) {
  const [{ id }] = await listMembers(context, { query: 'maya' });
  return readProfile({ context, memberId: id });
}

describe('creating', () => {
  test('stores the entered fields', async () => {
    const context = await createTestContext();
    await openFormWithName(context);

    await pressControl('Library');
    await pickDateTime('Birth date', '2015-06-04');
    await typeText('Phone', '06 39 98 45 67');
    await typeText('Email', 'maya@example.org');
    await typeText('Address', '4 rue des Lilas');
    await typeText('Licence number', '0482913');
    await typeText('Medical alert', 'Asthma');
    await typeText('Notes', 'Leaves early');
    await pressControl('Save');

    expect(await readMaya(context)).toMatchObject({
      photoPath: expect.any(String),
      birthDate: '2015-06-04',
      phone: '06 39 98 45 67',
      email: 'maya@example.org',
      address: '4 rue des Lilas',
      licenceNo: '0482913',
      medicalAlert: 'Asthma',
      notes: 'Leaves early',
    });
  });

  test('shows a validation error and stores nothing', async () => {
    const context = await createTestContext();
    await openFormWithName(context);

    await typeText('Email', 'nguyen.example.org');
    await pressControl('Save');

    expect(screen.getByText(/^An email address looks like/)).toBeOnTheScreen();
    expect(await listMembers(context)).toEqual([]);
  });

  test('selects a category created from the form', async () => {
    const context = await createTestContext();
    await openFormWithName(context);

    await pressControl('New category');
    await typeText('Name', 'U12');
    await pressControl('Create');
    await pressControl('Save');

    expect((await readMaya(context)).categoryName).toBe('U12');
  });

  test('keeps only the category and groups after Save and add another', async () => {
    await openFormWithName((await createCompleteMemberFixture()).context);
    await pressControl('Camera');
    await pressControl('Juniors', 'checkbox');

    await pressControl('Save and add another');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
    expect(screen.queryByText('Remove the photo')).toBeNull();
    expect(screen.getByRole('checkbox', { name: 'Juniors' })).toBeChecked();
  });

  test('stores a duplicate only after a warning', async () => {
    const { context } = await createMemberFixture();
    await openFormWithName(context, 'jade', 'CHEVALIER');

    await pressControl('Save');
    expect(screen.getByText('Jade Chevalier is already in your register')).toBeOnTheScreen();
    await pressControl('Save anyway');

    expect(await listMembers(context, { query: 'jade' })).toHaveLength(2);
  });

  test('keeps the input when the write fails', async () => {
    const context = await createTestContext();
    await openFormWithName(context);
    failStatements(context.platform, /INSERT/);

    await pressControl('Save');

    expect(screen.getByText(/^That did not go through/)).toBeOnTheScreen();
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
  });

  test('keeps the input and the photo under the Paywall', async () => {
    const context = await createFreeContext();
    const app = await openFormWithName(context);
    await pressControl('Camera');

    await pressControl('Save');
    expect(app.getPathnameWithParams()).toBe('/paywall?name=Maya');
    await pressControl('Close');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Maya');
    expect(screen.getByText('Remove the photo')).toBeOnTheScreen();
  });
});

describe('photo', () => {
  async function openFormWithDeniedCamera() {
    const context = await createTestContext();
    context.platform.imagePicker.status = 'denied';
    context.platform.linking.openSettings = jest.fn();
    await openFormWithName(context);
    await pressControl('Camera');
    return context;
  }

  test('links to the system settings after a denial', async () => {
    const { platform } = await openFormWithDeniedCamera();

    await pressControl('Open settings');

    expect(platform.linking.openSettings).toHaveBeenCalled();
  });

  test('still saves the member after a denial', async () => {
    const context = await openFormWithDeniedCamera();

    await pressControl('Save');

    expect((await readMaya(context)).photoPath).toBeNull();
  });

  test('offers the photo that was pending at launch', async () => {
    const context = await createTestContext();
    const { files, imagePicker } = context.platform;
    imagePicker.pendingImageUri = await writeTemporaryFile(files, 'pending.jpg', PHOTO_BYTES);
    await openFormWithName(context);

    await pressControl('Use this photo');
    await pressControl('Save');

    expect((await readMaya(context)).photoPath).not.toBeNull();
  });
});

describe('editing', () => {
  async function openEditForm() {
    const fixture = await createCompleteMemberFixture();
    await renderApp(fixture.context, `/members/${fixture.memberId}/edit`);
    return fixture;
  }

  test('changes only the edited field', async () => {
    const fixture = await openEditForm();
    const originalProfile = await readProfile(fixture);

    await typeText('Notes', 'Left-handed');
    await pressControl('Save');

    expect(await readProfile(fixture)).toEqual({ ...originalProfile, notes: 'Left-handed' });
  });

  test('removes the photo', async () => {
    const fixture = await openEditForm();

    await pressControl('Remove the photo');
    await pressControl('Save');

    expect((await readProfile(fixture)).photoPath).toBeNull();
  });

  test('asks before discarding a new photo', async () => {
    await openEditForm();

    await pressControl('Camera');
    await pressControl('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
