import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import AppText from './AppText';
import Row from './Row';
import TextButton from './TextButton';

/** Small print at the end of a screen. `links` holds the props of each TextButton. */
export default function Footnote({ message, links }) {
  return (
    <Row gap="md" isWrapping style={styles.footnote}>
      {message && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {links.map((link) => (
        <TextButton key={link.label} variant="caption" {...link} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  footnote: { justifyContent: 'center', marginTop: 'auto', marginBottom: -SPACING.lg },
});
