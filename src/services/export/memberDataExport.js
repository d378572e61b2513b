import { createTranslator } from '../../i18n/translator';
import { buildMemberDataDocument } from '../../print/memberDataDocument';
import { formatFullName } from '../../utils/text';
import { getToday } from '../clock';
import { getMemberProfile, listMemberHistory } from '../members/memberProfile';
import { readPhotoUri } from '../members/photos';
import { sharePdf } from './printing';

/** Shares everything that the register holds on one member, as a PDF in `language`. */
export async function exportMemberData(context, { memberId, language }) {
  const translator = createTranslator(language);
  const member = await getMemberProfile(context, { memberId });
  const document = buildMemberDataDocument(translator, {
    member,
    history: await listMemberHistory(context, { memberId }),
    photoUri: member.photoPath && (await readPhotoUri(context, member.photoPath)),
    today: getToday(context),
  });
  const baseName = translator.t('members.dataExport.fileName', { name: formatFullName(member) });
  await sharePdf(context, baseName, document);
}
