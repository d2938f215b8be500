import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../../components/ui/Button';
import EmptyState from '../../../components/ui/EmptyState';
import { SCREEN_MARGIN, SPACING } from '../../../constants/layout';
import { useOpenLink } from '../../../hooks/useOpenLink';

/**
 * `state` is `asking`, `denied` or `unavailable`. `alternatives` holds the props of each Button.
 */
export default function CameraNotice({ state, alternatives }) {
  const { t } = useTranslation();
  const { openSystemSettings } = useOpenLink();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera"
        tone={state === 'unavailable' ? 'neutral' : 'primary'}
        title={t(`scan.camera.${state}.title`)}
        message={t(`scan.camera.${state}.message`)}
      >
        {state === 'denied' && (
          <Button label={t('common.openSettings')} onPress={openSystemSettings} />
        )}
        {alternatives.map((buttonProps) => (
          <Button key={buttonProps.label} variant="secondary" {...buttonProps} />
        ))}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SPACING.xxxl * 2 },
});
