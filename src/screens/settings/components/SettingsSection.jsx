import { StyleSheet } from 'react-native';
import AppText from '../../../components/ui/AppText';
import ListGroup from '../../../components/ui/ListGroup';
import SectionHeader from '../../../components/ui/SectionHeader';
import { SPACING } from '../../../constants/layout';

export default function SettingsSection({ title, note, children }) {
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>{children}</ListGroup>
      {note && (
        <AppText variant="caption" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
