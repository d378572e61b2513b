import { useState } from 'react';
import { useSavePreferences } from '../../hooks/settings';
import { useTranslation } from '../../hooks/translation';
import { APPEARANCE_CHOICES, LANGUAGE_CHOICES } from '../../services/settings';
import { ListRow } from '../ui/ListRow';
import { OptionSheet } from '../ui/OptionSheet';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

function PreferenceRow({ name, choices, value, ...rowProps }) {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`settings.${name}.title`);
  return (
    <>
      <ListRow
        title={title}
        value={t(`settings.${name}.${value}`)}
        onPress={() => setIsOpen(true)}
        {...rowProps}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={choices.map((choice) => ({
            value: choice,
            label: t(`settings.${name}.${choice}`),
          }))}
          value={value}
          onChange={(choice) => savePreferences({ [name]: choice })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PreferencesSection({ settings }) {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.preferences')}>
      <RowGroup>
        <PreferenceRow
          name="language"
          icon="language"
          accent="blue"
          choices={LANGUAGE_CHOICES}
          value={settings.language}
        />
        <PreferenceRow
          name="appearance"
          icon="contrast"
          accent="violet"
          choices={APPEARANCE_CHOICES}
          value={settings.appearance}
        />
      </RowGroup>
    </Section>
  );
}
