import { Stack } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useActivityMemberIds } from '../../hooks/activities';
import { useSchemaForm } from '../../hooks/forms';
import { useTranslation } from '../../hooks/translation';
import { oneOffSessionSchema } from '../../services/schemas/classes';
import { TimeAndLocationFields } from '../classes/TimeAndLocationFields';
import { DateTimeField } from '../form/DateTimeField';
import { FormScreen } from '../form/FormScreen';
import { SelectField } from '../form/SelectField';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { RosterPicker } from './RosterPicker';

/** While the form's `memberIds` is null, the roster follows the chosen activity and date. */
export function OneOffSessionForm({
  activities,
  defaultValues,
  markedMemberIds = [],
  ...screenProps
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(oneOffSessionSchema, defaultValues);
  const { activityId, date, memberIds } = useWatch({ control: form.control });
  const isDefaultRoster = memberIds === null;
  const { data: activityMemberIds } = useActivityMemberIds(
    { activityId, date },
    { enabled: isDefaultRoster },
  );
  const rosterIds = memberIds ?? activityMemberIds;
  const rosterKey = isDefaultRoster ? 'calendar.oneOff.defaultRoster' : 'common.memberCount';
  const [isPicking, setIsPicking] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function closePicker(pickedIds) {
    form.setValue('memberIds', pickedIds, { shouldDirty: true });
    setIsPicking(false);
  }

  // The form stays mounted under the picker, so that it keeps its input and its discard guard.
  // The back swipe is off meanwhile, since it would close both.
  return (
    <>
      <Stack.Screen options={{ gestureEnabled: !isPicking }} />
      <View style={isPicking ? styles.hidden : styles.form}>
        <FormScreen form={form} {...screenProps}>
          <Card>
            <SelectField
              name="activityId"
              label={t('classes.activity')}
              options={activities.map(({ id, name }) => ({ value: id, label: name }))}
              isRequired
            />
            <DateTimeField name="date" label={t('calendar.oneOff.date')} isRequired />
            <TimeAndLocationFields />
          </Card>
          <RowGroup>
            <ListRow
              icon="people"
              accent="blue"
              title={t('calendar.oneOff.roster')}
              subtitle={rosterIds && t(rosterKey, { count: rosterIds.length })}
              isDisabled={!rosterIds}
              onPress={openPicker}
            />
          </RowGroup>
        </FormScreen>
      </View>
      {isPicking && (
        <RosterPicker
          initialIds={rosterIds}
          markedMemberIds={markedMemberIds}
          onDone={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ form: { flex: 1 }, hidden: { display: 'none' } });
