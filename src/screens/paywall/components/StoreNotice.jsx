import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import StatusMessage from '../../../components/ui/StatusMessage';
import { SPACING } from '../../../constants/layout';

/** Outcomes that are absent here, such as a cancellation, need no message. */
const OUTCOME_COLORS = {
  pending: 'warning',
  failed: 'danger',
  restored: 'success',
  nothingToRestore: 'warning',
  restoreFailed: 'danger',
};

export default function StoreNotice({ outcome }) {
  const { t } = useTranslation();
  const color = OUTCOME_COLORS[outcome];
  return (
    <StatusMessage
      isCentered
      color={color}
      message={color && t(`storeOutcomes.${outcome}`)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACING.md },
});
