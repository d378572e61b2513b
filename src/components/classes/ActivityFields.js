import { useTranslation } from '../../hooks/translation';
import { ColourField } from '../form/ColourField';
import { TextField } from '../form/TextField';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

export function ActivityFields() {
  const { t } = useTranslation();
  return (
    <Section title={t('classes.activity')}>
      <Card>
        <TextField
          name="activity.name"
          nextName="activity.capacity"
          label={t('classes.fields.name')}
          placeholder={t('classes.fields.nameExample')}
          isRequired
        />
        <TextField
          name="activity.capacity"
          label={t('classes.fields.capacity')}
          placeholder={t('classes.fields.unlimited')}
          inputMode="numeric"
        />
        <ColourField name="activity.colour" label={t('classes.fields.colour')} />
      </Card>
    </Section>
  );
}
