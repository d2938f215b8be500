import { StyleSheet } from 'react-native';
import Button from './Button';
import Columns from './Columns';

/** `buttons` holds the props of each Button. They share the width and the height of the row. */
export default function ButtonRow({ buttons, ...sharedProps }) {
  return (
    <Columns stacksWhenNarrow>
      {buttons.map((buttonProps) => (
        <Button key={buttonProps.label} style={styles.button} {...sharedProps} {...buttonProps} />
      ))}
    </Columns>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
