import { fireEvent, screen } from '@testing-library/react-native';
import { listLabels, saveLabel } from '../../src/services/members/labels';
import { listMembers } from '../../src/services/members/members';
import { createCompleteMemberFixture } from '../support/members';
import { pressControl, renderApp, typeText } from '../support/renderApp';
import { readSharedText } from '../support/sharedFiles';
import { createClassFixture, seedMembers } from '../support/testRegister';

async function openScreen(url) {
  const fixture = await createCompleteMemberFixture();
  await renderApp(fixture.context, url);
  return fixture;
}

async function selectAllMembers() {
  await pressControl('More actions');
  await pressControl('Select members');
  await pressControl('Select all');
}

describe('search and filters', () => {
  test('shows the matches and their count while typing', async () => {
    await openScreen('/members');

    await typeText('Name, phone or licence number', '06.39.98.45');

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
    expect(screen.getByText('Jade Chevalier')).toBeOnTheScreen();
  });

  test('shows no count until the first matches are read', async () => {
    await openScreen('/members');

    fireEvent.changeText(await screen.findByRole('searchbox'), 'jade');

    expect(screen.queryByText(/results?$/)).toBeNull();
    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });

  test('does not show the empty state while a search without matches is cleared', async () => {
    await openScreen('/members');
    await typeText('Name, phone or licence number', 'zzz');

    fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(screen.queryByText('Add the people whose attendance you take.')).toBeNull();
    expect(await screen.findByText('Malo Bernard')).toBeOnTheScreen();
  });

  test('clears combined filters that match nobody', async () => {
    await openScreen('/members');
    await pressControl('Category');
    await pressControl('Juniors', 'radio');
    await pressControl('No emergency contact', 'checkbox');

    await pressControl('Clear filters');

    expect(await screen.findByText('Malo Bernard')).toBeOnTheScreen();
  });

  test('exports only the filtered members', async () => {
    const { context } = await openScreen('/members');
    await pressControl('Exemption valid', 'checkbox');

    await pressControl('More actions');
    await pressControl('Export CSV: this result');

    const csv = readSharedText(context.platform);
    expect(csv).toContain('Jade');
    expect(csv).not.toContain('Malo');
  });
});

describe('selection', () => {
  test('archives the member selected by a long press', async () => {
    const { context } = await openScreen('/members');

    fireEvent(await screen.findByLabelText(/^Malo Bernard/), 'longPress');
    await pressControl('Archive');

    expect(await listMembers(context, { isArchived: true })).toMatchObject([{ firstName: 'Malo' }]);
  });

  test('sets the category of every selected member', async () => {
    await openScreen('/members');
    await selectAllMembers();

    await pressControl('Set the category');
    await pressControl('Juniors, 1 member');

    expect(await screen.findByLabelText(/^Malo Bernard, Juniors/)).toBeOnTheScreen();
  });

  test('adds the selected members to a new group', async () => {
    await openScreen('/members');
    await selectAllMembers();

    await pressControl('Add to a group');
    await pressControl('New group');
    await typeText('Name', 'Gala');
    await pressControl('Create');

    expect(await screen.findByText('Juniors · Competition, Gala')).toBeOnTheScreen();
  });

  test('enrols beyond capacity only after a confirmation', async () => {
    const { context, slotId } = await createClassFixture({ activity: { capacity: 3 } });
    await seedMembers(context, ['Tom Roux']);
    await renderApp(context, '/members');
    await selectAllMembers();

    await pressControl('Enrol');
    await pressControl(/^Judo U12/);
    expect(await listMembers(context, { slotId })).toHaveLength(3);
    await pressControl('Enrol anyway');

    expect(await listMembers(context, { slotId })).toHaveLength(4);
  });

  test('deletes the selected members after giving the counts', async () => {
    await openScreen('/members');
    await selectAllMembers();

    await pressControl('Delete');
    expect(screen.getByText('Delete 2 members?')).toBeOnTheScreen();
    expect(screen.getByText(/4 attendance records/)).toBeOnTheScreen();
    await pressControl('Delete permanently');

    expect(await screen.findByText('No members yet')).toBeOnTheScreen();
  });

  test('deletes nobody when the confirmation is cancelled', async () => {
    const { context } = await openScreen('/members');
    await selectAllMembers();

    await pressControl('Delete');
    await pressControl('Cancel');

    expect(await listMembers(context)).toHaveLength(2);
  });
});

describe('categories and groups', () => {
  test('shows a duplicate name under the field', async () => {
    await openScreen('/settings/categories');

    await pressControl('New category');
    await typeText('Name', 'JUNIORS');
    await pressControl('Create');

    expect(screen.getByText('This name is already in use.')).toBeOnTheScreen();
  });

  test('moves a category up', async () => {
    const { context } = await createCompleteMemberFixture();
    await saveLabel(context, { kind: 'category', name: 'U8' });
    await renderApp(context, '/settings/categories');

    await pressControl('Move U8 up');

    expect((await listLabels(context, { kind: 'category' }))[0].name).toBe('U8');
  });

  test('changes the name and colour of a group', async () => {
    const { context } = await openScreen('/settings/groups');

    await pressControl('Competition, 1 member');
    await typeText('Name', 'Elite');
    await pressControl('Amber', 'radio');
    await pressControl('Save');

    expect(await listLabels(context, { kind: 'group' })).toMatchObject([
      { name: 'Elite', colour: 'amber', memberCount: 1 },
    ]);
  });

  test('deletes a group after giving its member count', async () => {
    await openScreen('/settings/groups');

    await pressControl('Competition, 1 member');
    await pressControl('Delete this group');
    expect(screen.getByText(/taken off 1 member\./)).toBeOnTheScreen();
    await pressControl('Delete');

    expect(await screen.findByText('No groups yet')).toBeOnTheScreen();
  });
});

test('gives the last name its own line after a long first name', async () => {
  const { context } = await createClassFixture({ names: [`${'Marie'.repeat(12)} Aubert`] });

  await renderApp(context, '/members');

  expect(await screen.findByText('Aubert')).toHaveProp('numberOfLines', 1);
});
