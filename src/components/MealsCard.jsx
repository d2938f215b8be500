import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { MIN_TOUCH_SIZE, SPACING } from '../constants/layout';
import { useAppStore } from '../context/StoreContext';
import { useThemedStyles } from '../context/ThemeContext';
import { computeMealProgress } from '../domain/dayProgress';
import { listElapsedMeals } from '../domain/mealTimes';
import { joinList } from '../i18n/format';
import MealRow from './MealRow';
import AppText from './ui/AppText';
import Card from './ui/Card';
import Icon from './ui/Icon';
import PressableScale from './ui/PressableScale';
import Row from './ui/Row';

export default function MealsCard({ day: { date, entries, goal } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useThemedStyles(createStyles);
  const elapsedMeals = useAppStore(
    useShallow(({ today, time }) =>
      listElapsedMeals(date, { today, time, mealSplit: goal.mealSplit }),
    ),
  );
  const guideText = goal.mealGuideG && t('mealsCard.guide', { grams: goal.mealGuideG });

  return (
    <Card style={styles.card}>
      <Row isSpread>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t('mealsCard.title')}
        </AppText>
        <PressableScale
          aria-label={joinList(guideText, t('sources.title'))}
          onPress={() => navigation.navigate('Sources')}
          style={styles.guide}
        >
          {guideText && <View style={styles.marker} />}
          <AppText variant="secondary" color="textSecondary">
            {guideText ?? t('sources.title')}
          </AppText>
          <Icon name="information-circle-outline" size={18} color="textSecondary" />
        </PressableScale>
      </Row>
      {computeMealProgress({ entries, goal, elapsedMeals }).map((progress) => (
        <MealRow key={progress.meal} date={date} {...progress} />
      ))}
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { paddingTop: SPACING.xs, paddingBottom: 10 },
    title: { paddingVertical: SPACING.sm },
    guide: {
      maxWidth: '100%',
      minHeight: MIN_TOUCH_SIZE,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
    },
    marker: { width: 2, height: 14, borderRadius: 1, backgroundColor: colors.text },
  });
