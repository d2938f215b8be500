import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING } from '../constants/layout';
import { formatDate, joinList } from '../i18n/format';
import AppText from './ui/AppText';
import Card from './ui/Card';

/** Lists what the backup holds and, when there is a `profile`, what it replaces on the phone. */
export default function RestoreSummary({ userData, profile, counts }) {
  const { t } = useTranslation();
  const { entries, foods, presets } = userData;
  const latestDate = entries.reduce((latest, { date }) => (date > latest ? date : latest), '');

  return (
    <>
      <ContentCard
        title={t('restore.inBackup')}
        goalG={userData.profile.dailyGoalG}
        counts={{ entries: entries.length, foods: foods.length, presets: presets.length }}
        latestDate={latestDate}
      />
      {profile && (
        <ContentCard title={t('restore.onPhone')} goalG={profile.dailyGoalG} counts={counts} />
      )}
    </>
  );
}

function ContentCard({ title, goalG, counts, latestDate }) {
  const { t } = useTranslation();
  const lines = [
    joinList(
      t('restore.entryCount', { count: counts.entries }),
      t('restore.foodCount', { count: counts.foods }),
      t('restore.presetCount', { count: counts.presets }),
    ),
    t('progress.goal', { grams: goalG }),
    latestDate && t('restore.latestEntry', { date: formatDate(latestDate, 'medium') }),
  ];

  return (
    <Card style={styles.card}>
      <AppText variant="label">{title}</AppText>
      {lines.filter(Boolean).map((line) => (
        <AppText key={line} variant="secondary" color="textSecondary">
          {line}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md, borderRadius: RADIUS.control },
});
