import { normalizeSearchText } from '../../utils/text';

// English and French first names that are seldom surnames. They only suggest the order of a column.
const COMMON_FIRST_NAMES = new Set(
  `aaron abigail adele adrien agathe aiden alexandre alexis alice alicia ambre amelia amelie amy
  anais andrew anna anne antoine apolline arthur aurelie ava axel aya baptiste benjamin camille
  capucine caroline catherine celia celine charlie charlotte chloe christophe christopher claire
  clara clemence daniel david eden elena eli elijah elise elizabeth ella elodie eloise elsa emile
  emilie emily emma enzo eric ethan eva evie florian francois freya gabin gabriel grace guillaume
  hannah harry hugo ines iris isaac isabella isabelle isla jack jacob jade james jane jean jeanne
  jennifer jessica john joseph joshua jules julia julie julien juliette justine kevin laura lea
  lena leo leonie liam lila lilou lily lina lisa lola lou louis louise louna luca lucie lucy luke
  mael maelys malo manon margaux margot maria marie mark mary mathilde mathis matteo matthew
  matthieu maxence maxime maya mia michael mila mohamed muhammad nathalie nathan nicolas nina noah
  noe noemie nolan nour oceane oliver olivia oscar paul pauline peter philippe pierre poppy quentin
  rachel raphael rayan romain romane romy ruby ryan sacha samuel sara sarah sebastien sofia sophia
  sophie stephane stephanie sylvie theo timeo tom valentin victor william yanis yasmine zoe`.split(
    /\s+/,
  ),
);

/** A compound such as "Jean-Noël" is judged by its first part. */
export function isCommonFirstName(word) {
  return COMMON_FIRST_NAMES.has(normalizeSearchText(word).split(' ')[0]);
}
