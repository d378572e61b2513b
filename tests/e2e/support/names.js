const FIRST_NAMES = ['Inès', 'Malo', 'Jade', 'Sacha', 'Léa', 'Noé', 'Yasmine', 'Hugo'];
const LAST_NAMES = `Aubert Bernard Chevalier Diallo Étienne Fontaine Garnier Haddad Jacquet Keita
  Lambert Leroy Marchand Meyer Morel Navarro Nguyen Olivier Pereira Perrin Picard Renard Rossi Roux
  Sanchez Simon Tessier Traoré Vidal Weber`.split(/\s+/);

/**
 * Lists the 30 names of cohort `cohortIndex`, 0 to 7, in roll order. No two cohorts share a full
 * name: cohort 0 starts with Inès Aubert and Malo Bernard, cohort 1 with Malo Aubert and Jade Bernard.
 */
function listCohortNames(cohortIndex) {
  return LAST_NAMES.map((lastName, index) => ({
    firstName: FIRST_NAMES[(cohortIndex + index) % FIRST_NAMES.length],
    lastName,
  }));
}

module.exports = { listCohortNames };
