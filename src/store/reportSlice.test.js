import { reportSlice } from './reportSlice';

const { applyPreset, changeFilters, changeRowType, toggleColumn } = reportSlice.actions;

function reduceActions(...actions) {
  return actions.reduce(reportSlice.reducer, reportSlice.getInitialState());
}

test('selecting another activity clears the class', () => {
  const draft = reduceActions(
    changeFilters({ slotId: 'judoMonday' }),
    changeFilters({ activityId: 'gym' }),
  );

  expect(draft.filters).toMatchObject({ activityId: 'gym', slotId: null });
});

test('selecting the current row type again keeps the chosen columns', () => {
  const draft = reduceActions(toggleColumn('location'), changeRowType('record'));

  expect(draft.columns).toContain('location');
});

test('the last column cannot be removed', () => {
  const preset = { id: '1', rowType: 'record', columns: ['date'], filters: {} };

  expect(reduceActions(applyPreset(preset), toggleColumn('date')).columns).toEqual(['date']);
});
