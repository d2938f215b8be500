import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { joinList } from '../i18n/format';
import AppText from './ui/AppText';
import GradientCard from './ui/GradientCard';
import Icon from './ui/Icon';
import PressableScale from './ui/PressableScale';

export default function PremiumBanner({ onOpenPaywall }) {
  const { t } = useTranslation();

  return (
    <PressableScale
      aria-label={joinList(t('premium.bannerTitle'), t('premium.bannerMessage'))}
      onPress={onOpenPaywall}
    >
      <GradientCard tone="premium" style={styles.card}>
        <Icon name="diamond" size={28} color="onAccent" />
        <View style={styles.text}>
          <AppText variant="heading" color="onAccent">
            {t('premium.bannerTitle')}
          </AppText>
          <AppText variant="secondary" color="onAccentSecondary">
            {t('premium.bannerMessage')}
          </AppText>
        </View>
        <Icon name="chevron-forward" color="onAccent" />
      </GradientCard>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
