import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SIZE, SPACING} from '@constants/tokens';
import {Icon} from '../atoms/Icon';
import {IconButton} from '../atoms/IconButton';
import {PlainInput} from '../atoms/PlainInput';
import {FIELD_PADDING, FieldFrame} from './FieldFrame';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({label, value, onChangeText}: SearchFieldProps) {
  const {t} = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame isFocused={isFocused}>
      <View style={styles.icon}>
        <Icon name="magnify" color="textMuted" />
      </View>
      <PlainInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          isPlain
          label={t('common.clearSearch')}
          icon="close-circle"
          color="textMuted"
          onPress={() => onChangeText('')}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: {paddingLeft: FIELD_PADDING, paddingRight: SPACING.small},
  input: {minHeight: SIZE.touchTarget},
});
