import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from './AppText';
import Row from './Row';
import TextButton from './TextButton';

/** `action` holds the props of a TextButton at the end of the line. */
export default function SectionHeader({ title, action }) {
  return (
    <Row isSpread style={[styles.header, action && styles.withAction]}>
      <AppText role="heading" variant="secondary" weight="bold" color="textSecondary">
        {title}
      </AppText>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
  // The button's touch target reaches into the gaps above and below.
  withAction: { marginTop: -SPACING.sm, marginBottom: -10 },
});
