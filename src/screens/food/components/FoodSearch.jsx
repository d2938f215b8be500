import { useDeferredValue, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Icon from '../../../components/ui/Icon';
import IconButton from '../../../components/ui/IconButton';
import TextField from '../../../components/ui/TextField';
import { SCREEN_MARGIN, SPACING } from '../../../constants/layout';
import SearchResults from './SearchResults';

export default function FoodSearch({ foodIndex, initialText }) {
  const { t } = useTranslation();
  const inputRef = useRef(null);
  const [text, setText] = useState(initialText);
  // Rendering the results is interruptible, so it never delays a keystroke.
  const query = useDeferredValue(text.trim());

  function handleClear() {
    setText('');
    inputRef.current.focus();
  }

  return (
    <>
      <View style={styles.field}>
        <TextField
          ref={inputRef}
          label={t('search.placeholder')}
          isLabelHidden
          autoFocus
          autoCorrect={false}
          autoCapitalize="none"
          enterKeyHint="search"
          value={text}
          onChangeText={setText}
          leading={<Icon name="search" color="textSecondary" />}
          trailing={
            text !== '' && (
              <IconButton
                variant="plain"
                icon="close-circle"
                color="textSecondary"
                label={t('search.clear')}
                onPress={handleClear}
              />
            )
          }
        />
      </View>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.results}>
        <SearchResults query={query} foodIndex={foodIndex} />
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: SPACING.xs },
  results: { flex: 1 },
});
