import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { IconButton } from '../../../components/IconButton.js';
import { TextField } from '../../../components/TextField.js';
import { translate } from '../../../i18n/index.js';
import { useTheme } from '../../../theme/ThemeProvider.js';

const DEBOUNCE_MS = 250;

/** Holds the typed text itself, so a keystroke renders no list. `onSearch(text)` is debounced, except on clearing. */
export function SearchField({ label, onSearch }) {
  const { isLargeText } = useTheme();
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function handleChange(nextText) {
    setText(nextText);
    scheduleSearch(nextText);
    if (nextText === '') scheduleSearch.flush();
  }

  const clearLabel = translate('scenarios.clearSearch');
  return (
    <TextField
      label={label}
      isLabelHidden
      icon={Search}
      placeholder={isLargeText ? translate('scenarios.shortSearch') : label}
      value={text}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={handleChange}
      trailing={
        text ? <IconButton icon={X} color="textSecondary" label={clearLabel} onPress={() => handleChange('')} /> : null
      }
    />
  );
}
