import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FREE_MEMBER_LIMIT } from '../../config/subscription';
import { useLayout } from '../../hooks/theme';
import { useTranslation } from '../../hooks/translation';
import { MAX_WIDTHS } from '../../theme/metrics';
import { IconSquare } from '../ui/IconSquare';
import { Text } from '../ui/Text';
import { GraceExpiredNotice } from './GraceExpiredNotice';
import { PlanBenefits } from './PlanBenefits';
import { PlanOffer } from './PlanOffer';

// In a shorter window, the icon and the benefits would push Subscribe off the screen.
const FULL_LAYOUT_MIN_HEIGHT = 720;

function Introduction({ quota, memberName, hasIcon }) {
  const { t } = useTranslation();
  const messageKey = memberName ? 'messageWithName' : 'message';
  return (
    <View style={styles.introduction}>
      {hasIcon && (
        <View style={styles.icon}>
          <IconSquare icon="checkmark-done" size={68} />
        </View>
      )}
      <Text variant="display" role="heading" align="center">
        {t('subscription.paywall.title')}
      </Text>
      <Text colour="secondary" align="center">
        {t(`subscription.paywall.${messageKey}`, { limit: FREE_MEMBER_LIMIT, name: memberName })}
      </Text>
      {quota.isGraceExpired && <GraceExpiredNotice />}
    </View>
  );
}

/** Arranges the introduction, the benefits and the offer so that the price needs no scrolling. */
export function PaywallOffer({ quota, memberName, actions }) {
  const { height, fontScale } = useWindowDimensions();
  const { hasRail, isCompact } = useLayout();
  const isTall = height >= FULL_LAYOUT_MIN_HEIGHT * fontScale;
  const areBenefitsFirst = isTall || isCompact;
  const isOfferAtBottom = isTall && !hasRail;
  const sectionStyle = [styles.section, isCompact && styles.half];

  return (
    <View style={isCompact ? styles.row : styles.column}>
      <View style={sectionStyle}>
        <Introduction quota={quota} memberName={memberName} hasIcon={isTall} />
        {areBenefitsFirst && <PlanBenefits />}
      </View>
      <View style={[styles.spacer, isOfferAtBottom && styles.flexibleSpacer]} />
      <View style={sectionStyle}>
        <PlanOffer actions={actions} />
        {!areBenefitsFirst && <PlanBenefits />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    maxWidth: MAX_WIDTHS.dialog,
  },
  row: { flexDirection: 'row' },
  section: { gap: 16 },
  half: { flex: 1 },
  spacer: { width: 24, height: 16 },
  flexibleSpacer: { flexGrow: 1 },
  introduction: { gap: 8 },
  icon: { alignItems: 'center', marginBottom: 4 },
});
