import { useLocalSearchParams } from 'expo-router';
import { EnrolmentChangeScreen } from '../../../../src/components/classes/EnrolmentChangeScreen';
import { SelectField } from '../../../../src/components/form/SelectField';
import { useToday } from '../../../../src/hooks/clock';
import { useMoveMember, useMoveTargetOptions } from '../../../../src/hooks/enrolments';
import { useTranslation } from '../../../../src/hooks/translation';
import { enrolmentMoveSchema } from '../../../../src/services/schemas/classes';

export default function MoveMemberRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const moveMember = useMoveMember();
  const targetOptions = useMoveTargetOptions(useLocalSearchParams().slotId);
  return (
    <EnrolmentChangeScreen
      kind="move"
      schema={enrolmentMoveSchema}
      getDefaultValues={() => ({ targetSlotId: null, effectiveDate: today })}
      onSave={moveMember}
    >
      <SelectField
        name="targetSlotId"
        label={t('classes.enrolment.move.target')}
        options={[{ value: null, label: t('classes.enrolment.move.choose') }, ...targetOptions]}
        isRequired
      />
    </EnrolmentChangeScreen>
  );
}
