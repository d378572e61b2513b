import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useExclusiveAction } from '../../../hooks/exclusiveAction';
import { useMemberActions } from '../../../hooks/memberActions';
import { useColour } from '../../../hooks/theme';
import { useTranslation } from '../../../hooks/translation';
import { Columns } from '../../ui/Columns';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ClassChoiceSheet } from '../ClassChoiceSheet';
import { LabelChoiceSheet } from '../labels/LabelChoiceSheet';

function ToolbarButton({ label, icon, colour = 'link', onPress, ...props }) {
  const [handlePress, isBusy] = useExclusiveAction(onPress);
  const spinnerColour = useColour(colour);
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={handlePress}
      style={styles.button}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={spinnerColour} />
      ) : (
        <Icon name={icon} size={20} colour={colour} />
      )}
      <Text variant="label" colour={colour}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The actions on the selected `memberIds`. `onDone` runs after one succeeds. */
export function SelectionToolbar({ memberIds, isArchived, onDone }) {
  const { t } = useTranslation();
  const actions = useMemberActions({ memberIds });
  const [sheetName, setSheetName] = useState(null);
  const closeSheet = () => setSheetName(null);

  async function runAction(action, value) {
    if (await action(value)) onDone();
  }

  const buttons = [
    {
      label: t('members.filters.categoryId'),
      'aria-label': t('members.labels.category.assign'),
      icon: 'pricetag-outline',
      onPress: () => setSheetName('category'),
    },
    {
      label: t('members.filters.groupId'),
      'aria-label': t('members.labels.group.assign'),
      icon: 'people-outline',
      onPress: () => setSheetName('group'),
    },
    !isArchived && {
      label: t('members.classes.enrol'),
      icon: 'basketball-outline',
      onPress: () => setSheetName('class'),
    },
    {
      label: t(isArchived ? 'members.unarchive' : 'members.archive'),
      icon: 'archive-outline',
      onPress: () => runAction(actions.setArchived, !isArchived),
    },
    {
      label: t('common.actions.delete'),
      icon: 'trash-outline',
      colour: 'red',
      onPress: () => runAction(actions.deleteMembers),
    },
  ];

  return (
    <>
      <Columns gap={2}>
        {buttons.filter(Boolean).map((button) => (
          <ToolbarButton key={button.icon} isDisabled={memberIds.length === 0} {...button} />
        ))}
      </Columns>
      {sheetName === 'category' && (
        <LabelChoiceSheet
          kind="category"
          onChoose={(categoryId) => runAction(actions.setCategory, categoryId)}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'group' && (
        <LabelChoiceSheet
          kind="group"
          onChoose={(groupId) => runAction(actions.addToGroup, groupId)}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'class' && (
        <ClassChoiceSheet
          onChoose={(slotId) => runAction(actions.enrolInClass, slotId)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', gap: 2 },
});
