import { addDays } from '../../src/utils/dates';
import { normalizeSearchText } from '../../src/utils/text';

const splitNames = (names) => names.trim().split(/,\s*/);

const FIRST_NAMES = {
  female: splitNames(`Inès, Jade, Léa, Yasmine, Maya, Zoé, Lina, Chloé, Alice, Nour, Manon, Éloïse,
    Rose, Agathe, Sofia, Aya, Louise, Margaux, Anna, Camille, Fatou, Iris, Romane, Salomé, Mila`),
  male: splitNames(`Malo, Sacha, Noé, Hugo, Tom, Adam, Émile, Louis, Ilyes, Gabin, Nathan, Oscar,
    Jules, Rayan, Théo, Victor, Maël, Samuel, Léon, Isaac, Basile, Amir, Paul, Diego, Marius`),
};
const PARENT_NAMES = splitNames('Claire, Sophie, Nadia, Julie, Aurélie, Karine, Samira, Élodie');
const LAST_NAMES = splitNames(`Aubert, Bernard, Chevalier, Diallo, Étienne, Fontaine, Haddad,
  Lambert, Nguyen, Olivier, Perrin, Roux, Simon, Vidal, Barbier, Caron, Da Silva, Dumas, Fabre,
  Garnier, Girard, Guérin, Jacquet, Keita, Lacroix, Le Gall, Lefèvre, Marchand, Mercier, Meyer,
  Morel, N’Diaye, Noël, Pereira, Picard, Renard, Rivière, Rossi, Sanchez, Schmitt, Tessier, Traoré,
  Vasseur, Weber, Benali, Blanc, Bonnet, Brun, Colin, Delmas, Faure, Gauthier, Hamon, Joly, Klein,
  Leroy, Masson, Navarro, Petit, Rolland, Wójcik`);

// 06 39 98 is the French mobile range reserved for fiction.
function createPhone(random) {
  const createPair = () => String(random.getInteger(100)).padStart(2, '0');
  return `06 39 98 ${createPair()} ${createPair()}`;
}

/** Returns the personal fields of the invented member number `index`, about `age` years old. */
export function createPerson(random, { index, age, today }) {
  const sex = random.pickItem(['female', 'male']);
  const lastName = LAST_NAMES[index % LAST_NAMES.length];
  return {
    firstName: random.pickItem(FIRST_NAMES[sex]),
    lastName,
    sex,
    birthDate: addDays(today, -(age * 365 + 10 + random.getInteger(340))),
    licenceNo: String(480000 + index * 37).padStart(7, '0'),
    phone: createPhone(random),
    email: `${normalizeSearchText(lastName).replaceAll(' ', '')}@example.org`,
  };
}

export function createParentContact(random, member) {
  return {
    memberId: member.id,
    name: `${random.pickItem(PARENT_NAMES)} ${member.lastName}`,
    relation: 'Mother',
    phone: createPhone(random),
  };
}
