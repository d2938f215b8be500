import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { useIsCompact } from '../hooks/useScreenSize';
import AppText from './ui/AppText';
import IconButton from './ui/IconButton';
import Row from './ui/Row';

/** `children` are the buttons that precede Settings. */
function TabHeader({ title, caption, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();

  return (
    <Row isSpread style={styles.header}>
      <View style={[styles.text, !isCompact && styles.fittedText]}>
        {caption && (
          <AppText variant="secondary" weight="medium" color="textSecondary">
            {caption}
          </AppText>
        )}
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </View>
      <Row>
        {children}
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
    </Row>
  );
}

export default memo(TabHeader);

const styles = StyleSheet.create({
  header: { minHeight: 56, rowGap: SPACING.sm, paddingTop: SPACING.sm },
  text: { flexShrink: 1, paddingStart: SPACING.xs },
  fittedText: { flex: 1 },
});
