const { test } = require('./support/fixtures');

test('captures the pictures of docs/images', async ({ app, saveScreenshot }) => {
  await app.openUrl('/?scenario=photos');
  await saveScreenshot('today');

  await app.pressButton('today.takeRoll');
  await app.pressControl('button', /Aubert, /);
  await app.pressControl('button', /Bernard$/);
  await app.fillField('roll.reason', 'School bus');
  await app.pressButton('common.status.late');
  await app.pressControl('button', /Diallo, /);
  await app.pressControl('button', /Étienne$/);
  await app.pressCheckbox('roll.reasons.sick');
  await app.pressButton('common.status.absent_justified');
  await saveScreenshot('roll');
  await app.closeDetail();

  await app.openTab('members');
  await app.pressControl('button', /Chevalier, /);
  await saveScreenshot('member');
  await app.closeDetail();

  await app.openTab('stats');
  await saveScreenshot('stats');
});
