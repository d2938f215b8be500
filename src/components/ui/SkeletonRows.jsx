import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';
import ListGroup from './ListGroup';
import Row from './Row';

export default function SkeletonRows({ rowCount }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  return (
    <ListGroup accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} style={styles.row}>
          <View style={styles.lines}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
          <View style={[styles.block, styles.badge]} />
        </Row>
      ))}
    </ListGroup>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { height: 70, paddingHorizontal: SPACING.lg },
    lines: { flex: 1, gap: SPACING.sm },
    block: { borderRadius: RADIUS.pill, backgroundColor: colors.fill },
    title: { width: '70%', height: 14 },
    subtitle: { width: '40%', height: 10 },
    badge: { width: 64, height: 22 },
  });
