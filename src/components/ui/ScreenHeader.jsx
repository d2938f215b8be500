import { useNavigation } from '@react-navigation/native';
import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, SPACING } from '../../constants/layout';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** The header of a pushed or modal screen. `children` are the actions at its end. */
export default function ScreenHeader({ title, isModal = false, onClose, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasTwoActions = Children.toArray(children).length > 1;

  return (
    <Row style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={onClose ?? navigation.goBack}
      />
      {title && (
        <View style={styles.titleArea}>
          {hasTwoActions && <View style={styles.spacer} />}
          <AppText role="heading" variant="heading" isCentered>
            {title}
          </AppText>
        </View>
      )}
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.sm,
  },
  titleArea: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  // Offsets the second action to centre the title, using only width that the title does not need.
  spacer: { flex: 1, maxWidth: MIN_TOUCH_SIZE + SPACING.sm },
  actions: { minWidth: MIN_TOUCH_SIZE, flexShrink: 1 },
});
