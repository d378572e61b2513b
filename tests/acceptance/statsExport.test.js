import { waitFor } from '@testing-library/react-native';
import { createHistoryFixture } from '../support/attendanceHistory';
import { pressControl, renderApp } from '../support/renderApp';
import { readSharedRows } from '../support/sharedFiles';

test('acceptance check 8: exporting March shares one row per attendance record', async () => {
  const { context } = await createHistoryFixture({ 'Inès Aubert': 'PPL', 'Malo Bernard': 'PAE' });
  const { sharedFiles } = context.platform.shareSheet;
  await renderApp(context);

  await pressControl('Stats', 'tab');
  await pressControl('Period, This season');
  await pressControl('March 2027', 'radio');
  await pressControl('Export CSV');

  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0]).toMatchObject({
    fileName: 'Attendance-2027-03.csv',
    mimeType: 'text/csv',
  });
  expect(readSharedRows(context.platform)).toEqual([
    ['Date', 'Start', 'Activity', 'Last name', 'First name', 'Status', 'Reason'],
    ['2027-03-03', '17:00', 'Judo U12', 'Aubert', 'Inès', 'Present', ''],
    ['2027-03-03', '17:00', 'Judo U12', 'Bernard', 'Malo', 'Absent, unjustified', ''],
    ['2027-03-10', '17:00', 'Judo U12', 'Aubert', 'Inès', 'Late', ''],
    ['2027-03-10', '17:00', 'Judo U12', 'Bernard', 'Malo', 'Exempt', ''],
  ]);
});
