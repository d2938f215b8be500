import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SHADOWS } from '../../constants/colors';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useThemedStyles } from '../../context/ThemeContext';
import { hideToast, showToast } from '../../utils/toast';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';

export default function ToastCard({ title, detail, isError, onUndo }) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);

  async function handleUndo() {
    hideToast();
    if (!(await onUndo())) {
      showToast({
        title: t('errors.saveFailed'),
        detail,
        isError: true,
        isScreenBound: false,
        onUndo,
      });
    }
  }

  // Undo is not `cancelable`: the swipe gesture would cancel it after two points of movement.
  return (
    <Row gap="md" style={styles.toast}>
      {isError && <Icon name="alert-circle" size={24} color="warningBar" />}
      <View style={styles.text}>
        <AppText variant="label" color="toastText">
          {title}
        </AppText>
        {detail && (
          <AppText variant="secondary" color="toastTextSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
      {onUndo && (
        <Button
          isSmall
          label={t('common.undo')}
          cancelable={false}
          onPress={handleUndo}
          style={styles.undo}
        />
      )}
    </Row>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toast: {
      alignSelf: 'stretch',
      minHeight: 60,
      marginHorizontal: SCREEN_MARGIN,
      padding: SPACING.sm,
      paddingStart: SPACING.lg,
      borderRadius: RADIUS.control + SPACING.xs,
      backgroundColor: colors.toast,
      boxShadow: SHADOWS.floating,
    },
    text: { flex: 1 },
    undo: { maxWidth: '55%', paddingHorizontal: SPACING.lg, borderRadius: RADIUS.tile },
  });
