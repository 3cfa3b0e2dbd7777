import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {sizes} from '../../theme/theme';
import {Icon} from '../Icon';
import {IconButton} from '../IconButton';
import {BareInput} from './BareInput';
import {usePillStyle} from './Field';

type SearchFieldProps = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
};

export const SearchField = ({
  label,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement => {
  const {t} = useTranslation();
  const [focused, setFocused] = useState(false);
  return (
    <View style={[usePillStyle(focused), styles.pill]}>
      <Icon icon={Search} />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxFontSizeMultiplier={1.5}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon={X}
          color="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 0},
  input: {flex: 1, minHeight: sizes.target},
});
