const splitList = (text) => text.trim().split(/\s*,\s*/);

/**
 * The headings of each kind of column, best first. Case, accents, spacing, punctuation and the words
 * of the lists below are ignored, so "prénom" also covers "PRENOM de l'élève (1)".
 */
export const HEADING_SYNONYMS = {
  firstName: splitList(`
    first name, prénom, forename, given name, first, prénoms, forenames, first names, given names,
    fname, christian name, prénom usuel, prénom d'usage, premier prénom, preferred first name,
    preferred forename`),
  lastName: splitList(`
    last name, nom, nom de famille, surname, family name, last, noms, surnames, lname, patronyme,
    nom d'usage, nom usuel, nom de naissance, nom patronymique, preferred surname,
    preferred last name, second name`),
  lastFirstName: splitList(`
    nom prénom, noms prénoms, nom prénoms, nom de famille prénom, last first, last name first name,
    name last first, surname forename, surname first name`),
  firstLastName: splitList(`
    prénom nom, prénoms noms, prénom nom de famille, first last, first and last name,
    first name last name, name first last, forename surname, first name surname`),
  fullName: splitList('full name, nom complet, name, names, identité, display name'),
  birthDate: splitList(`
    birth date, date of birth, date de naissance, dob, birthday, born, born on, birth, naissance,
    né le, née le, date naiss, date nais, dt naiss, ddn, dn, anniversaire, date d'anniversaire`),
  sex: splitList(`
    sex, sexe, gender, genre, m/f, f/m, h/f, f/h, f/g, g/f, fille/garçon, garçon/fille, boy/girl,
    male/female, gender identity, code sexe, civilité, civ`),
  licenceNo: splitList(`
    licence no, licence, license, licence number, license number, license no, numéro de licence,
    n° de licence, no licence, num licence, code licence, lic, n° licencié, numéro licencié,
    numéro personne, membership number, membership no, membership id, member number, member no,
    member id, numéro d'adhérent, n° adhérent, no adhérent, num adhérent, code adhérent,
    numéro de membre, n° membre, matricule`),
  phone: splitList(`
    mobile, portable, mobile phone, cell, cell phone, téléphone portable, téléphone mobile,
    tél portable, tél mobile, tél port, mobile telephone, mobile tel, gsm, cellulaire, phone,
    téléphone, tél, phone number, telephone number, mobile number, phone numbers, phones, téléphones,
    numéro de téléphone, home phone, home telephone, home tel, landline, téléphone fixe, tél fixe,
    fixe, téléphone domicile, tél domicile, tél maison, work phone, téléphone travail, tél travail`),
  email: splitList(`
    email, e-mail, courriel, mél, email address, e-mail address, adresse email, adresse e-mail,
    adresse mél, adresse courriel, adresse électronique, emails, mails, email addresses, home email`),
  address: splitList(`
    address, adresse, home address, postal address, mailing address, street address, full address,
    adresse postale, adresse complète, domicile, street, rue, voie, voie-rue, address line,
    ligne adresse, adresse ligne, complément d'adresse, lieu-dit`),
  locality: splitList(`
    postcode, postal code, zip, zip code, code postal, cp, city, town, town/city, ville, commune,
    localité, bureau distributeur, state, province, state/province, county`),
  category: splitList(`
    category, catégorie, sous catégorie, catégorie d'âge, age group, age category, cat, catég,
    year group, grade level`),
  groups: splitList(`
    groups, group, groupes, groupe, group name, subgroups, team, teams, team name, squad, équipe,
    équipes, class, classe, classe de rattachement, division, form, reg, reg group,
    registration form, registration group, tutor group, homeroom`),
  notes: splitList(`
    notes, note, comments, comment, remarks, commentaires, commentaire, remarques, remarque,
    observations, observation, additional information, informations complémentaires`),
  medicalAlert: splitList(`
    medical alert, alerte médicale, allergies, allergy, allergie, medical, medical notes,
    medical conditions, medical condition, medical information, medical info, allergies medical,
    allergies medical conditions, medical conditions allergies, informations médicales,
    infos médicales, remarques médicales, santé, problèmes de santé`),
  archived: splitList('archived, archivé'),
  relation: splitList('relation, relationship, lien, lien de parenté, parenté'),
};

/** Words that say that a column is about the member. Alone, one heads a column of full names. */
export const MEMBER_WORDS = splitList(`
  member, student, pupil, player, athlete, participant, child, children, attendee, learner,
  registrant, swimmer, dancer, gymnast, membre, élève, adhérent, enfant, joueur, joueuse, licencié,
  inscrit, étudiant, stagiaire, pratiquant, apprenant`);

/** Words that say that a column is about someone else. The first role that matches wins. */
export const WORDS_BY_ROLE = {
  payer: splitList(
    'payer, buyer, purchaser, billing, account, payeur, acheteur, financier, financ',
  ),
  mother: splitList('mother, mum, mom, mère, maman'),
  father: splitList('father, dad, père, papa'),
  emergency: splitList('emergency, emerg, urgence, ice, kin, prévenir, contacter, accident'),
  parent: splitList('parent, guardian, carer, responsable, représentant, tuteur, resp, repr, rl'),
  contact: splitList('contact'),
};

export const SECOND_WORDS = splitList(`
  second, secondary, other, alternate, alternative, autre, deuxième, secondaire`);

export const NUMBER_WORDS = splitList('number, no, nr, id, numéro, num, n');

export const FILLER_WORDS = splitList(`
  the, of, and, or, to, in, with, what, is, your, any, case, next, main, primary, personal, legal, s,
  value, st, nd, de, du, des, d, l, la, le, et, ou, à, en, avec, cas, quel, quelle, est, votre,
  personne, principal, principale, personnel, perso, légale, légaux, e, er, ème`);
