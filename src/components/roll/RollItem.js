import { memo } from 'react';
import { View } from 'react-native';
import { useMark } from '../../hooks/marks';
import { createStyleHook, useTheme } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { HEIGHTS, RADII } from '../../theme/metrics';
import { STATUS_APPEARANCE } from '../../theme/statusAppearance';
import { formatFullName, joinDetails } from '../../utils/text';
import { MemberName } from '../members/MemberName';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { createEdgeStyle } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { StatusButton } from './StatusButton';

function describeExemption({ t, formatDate }, { scope, endDate, note }) {
  return scope === 'full'
    ? { accent: 'violet', label: t('roll.exemptUntil', { date: formatDate(endDate, 'short') }) }
    : { accent: 'amber', icon: 'medkit', label: joinDetails(t('roll.partialExemption'), note) };
}

/** One member of the roll, as a row or a tile. It selects its own mark, so it re-renders alone. */
export const RollItem = memo(function RollItem({
  sessionKey,
  member,
  isTile,
  isEditable,
  onToggle,
  onOpen,
}) {
  const styles = useStyles();
  const { accents } = useTheme();
  const translator = useTranslation();
  const { t } = translator;
  const { status, reason } = useMark(sessionKey, member.id);
  const name = formatFullName(member);
  const statusText = joinDetails(t(`common.status.${status}`), reason);
  const exemptionBadge = member.exemption && describeExemption(translator, member.exemption);
  const isMarked = status !== 'unmarked';
  const isShownByBadge = status === 'exempt' && !reason && member.exemption?.scope === 'full';

  const { edge, background } = accents[STATUS_APPEARANCE[status].accent];
  const markedStyle = isTile
    ? [createEdgeStyle('top', edge), styles.markedTile, { backgroundColor: background }]
    : [createEdgeStyle('left', edge), styles.markedRow];
  const align = isTile ? 'center' : undefined;
  const openSheet = () => onOpen(member.id);

  return (
    <View style={[styles.item, isTile ? styles.tile : styles.row, isMarked && markedStyle]}>
      <Touchable
        label={[name, statusText, exemptionBadge?.label].filter(Boolean).join(', ')}
        accessibilityHint={
          isEditable
            ? t(status === 'present' ? 'roll.hints.markAbsent' : 'roll.hints.markPresent')
            : undefined
        }
        onPress={isEditable ? () => onToggle(member.id) : openSheet}
        onLongPress={openSheet}
        style={isTile ? styles.tileTarget : styles.rowTarget}
      >
        <Avatar member={member} size={isTile ? 76 : 44} />
        <View style={isTile ? styles.tileText : styles.rowText}>
          <MemberName member={member} align={align} />
          {isMarked && !isShownByBadge && (
            <Text variant="caption" colour="secondary" align={align} numberOfLines={2}>
              {statusText}
            </Text>
          )}
          {exemptionBadge && <Badge {...exemptionBadge} />}
        </View>
      </Touchable>
      {member.medicalAlert && (
        <Touchable
          label={t('roll.medicalAlertFor', { name })}
          onPress={openSheet}
          style={[styles.alert, isTile && styles.tileAlert]}
        >
          <Icon name="warning" size={22} colour="red" />
        </Touchable>
      )}
      <View style={isTile && styles.tileStatus}>
        <StatusButton
          status={status}
          size={isTile ? 36 : 44}
          label={t('roll.statusOf', { name })}
          onPress={openSheet}
        />
      </View>
    </View>
  );
});

// An unmarked item pads by the 2 points that a marked item's edge adds, so marking moves nothing.
const useStyles = createStyleHook(({ colours }) => ({
  item: {
    flexGrow: 1,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 2,
    paddingRight: 10,
    borderRadius: RADII.control,
  },
  markedRow: { paddingLeft: 0 },
  rowTarget: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: HEIGHTS.rollRow - 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  rowText: { flex: 1, alignItems: 'flex-start', gap: 1 },
  tile: { paddingTop: 2, borderRadius: RADII.card },
  markedTile: { paddingTop: 0 },
  tileTarget: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: 176,
    padding: 6,
    paddingTop: 26,
  },
  tileText: { alignSelf: 'stretch', alignItems: 'center', gap: 4 },
  tileStatus: { position: 'absolute', top: 6, right: 6 },
  alert: { alignItems: 'center', justifyContent: 'center' },
  tileAlert: { position: 'absolute', top: 6, left: 6 },
}));
