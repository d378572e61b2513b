const createFile = (name, text) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });

const LONG_ROW_COUNT = 5000;

// Ambiguous dates, the longest names, an unknown column and an invalid row.
const ROSTER_CSV = `Nom;Prénom;Né(e) le;Régime
ARNAUD;Capucine;04/06/2015;Externe
BRIAND;Tiago;11/02/2015;Demi-pensionnaire
;Louna;03/03/2015;Externe
Featherstonehaugh-Cholmondeley de Saint-Exupéry-Beauregardet;Jean-Christophe Barthélemy Maximilien Théophile Aurélien Léo;05/09/2015;Externe
COSTE;Eliott;;Externe`;

async function visitSources(app, captureState) {
  await captureState('source');
  await app.pickFile('rosterImport.source.chooseFile', createFile('5B.pdf', '%PDF-1.7'));
  await captureState('source-error');
  await app.pressRow('rosterImport.paste.title');
  await captureState('paste');
  await app.fillField('rosterImport.paste.label', 'Thomas Robin\nAva Brooks\nThomas Robin');
  await app.pressButton('rosterImport.paste.action');
  await captureState('paste-preview');
  await app.goBack();
  await app.goBack();
}

async function visitPreview(app, captureState) {
  await app.pickFile('rosterImport.source.chooseFile', createFile('5B.csv', ROSTER_CSV));
  await captureState('preview');
  await app.pressControl('radio', app.t('rosterImport.orders.dayFirst'));
  await app.pressRow('rosterImport.enrol.none');
  await captureState('class-choice');
  await app.pressControl('radio', /^Multisport/);
  await app.pressControl('button', /^Régime/);
  await captureState('column-choice');
  await app.closeSheet();
  await captureState('preview-columns');
  await app.scrollToEnd();
  await captureState('preview-end');
}

async function visitLongImport(app, captureState) {
  const rows = Array.from({ length: LONG_ROW_COUNT }, (_, index) => `Martin ${index};Léa`);
  await app.openUrl('/import');
  const file = createFile('school.csv', ['Nom;Prénom', ...rows].join('\n'));
  await app.pickFile('rosterImport.source.chooseFile', file);
  await app.pauseDatabase(async () => {
    await app.pressButton('rosterImport.actions.import', { count: LONG_ROW_COUNT });
    await app.waitForText('rosterImport.importing');
    await captureState('importing');
  }, 'COMMIT');
}

async function runTour(app, captureState) {
  await app.openUrl('/import?scenario=demo');
  await visitSources(app, captureState);
  await visitPreview(app, captureState);
  await app.pressButton('rosterImport.actions.import', { count: 4 });
  await app.waitForText('rosterImport.result.title');
  await captureState('result');
  await visitLongImport(app, captureState);
}

module.exports = { runTour };
