import { router } from 'expo-router';
import { RegisterCounts } from '../../src/components/backup/RegisterCounts';
import { EraseScreen } from '../../src/components/settings/EraseScreen';
import { QueryState } from '../../src/components/ui/QueryState';
import { Section } from '../../src/components/ui/Section';
import { useRegisterCounts } from '../../src/hooks/backup';
import { useReauthentication } from '../../src/hooks/reauthentication';
import { useTranslation } from '../../src/hooks/translation';

export default function EraseRoute() {
  const { t } = useTranslation();
  const reauthenticate = useReauthentication();
  const countsQuery = useRegisterCounts();
  const backupAction = {
    label: t('settings.erase.backUpFirst'),
    onPress: () => router.navigate('/settings/backup'),
  };
  return (
    <EraseScreen
      title={t('settings.erase.introTitle')}
      message={t('settings.erase.introMessage')}
      onAuthorize={reauthenticate}
    >
      <Section title={t('settings.data')} action={backupAction}>
        <QueryState query={countsQuery}>
          {(counts) => <RegisterCounts counts={counts} />}
        </QueryState>
      </Section>
    </EraseScreen>
  );
}
