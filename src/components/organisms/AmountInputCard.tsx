import {useState, type Ref} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {RADIUS, SPACING, TYPOGRAPHY} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import {useTheme} from '@context/theme';
import {parseTypedNumber} from '@ledger/typedNumber';
import {AppText} from '../atoms/AppText';
import {FitToWidth} from '../atoms/FitToWidth';
import {PlainInput} from '../atoms/PlainInput';
import {FieldError} from '../molecules/FieldError';

/** The width of a bold tabular digit relative to the font size, with a margin. */
const CHARACTER_WIDTH_RATIO = 0.62;
const MIN_FONT_SIZE = 18;

export interface AmountInputCardProps {
  label: string;
  hint?: string;
  value: string;
  onChangeText(text: string): void;
  error?: string;
  isNegative?: boolean;
  autoFocus?: boolean;
  selectTextOnFocus?: boolean;
  testID?: string;
  ref?: Ref<TextInput>;
}

/** The indigo card in which a form's dominant amount is typed. */
export function AmountInputCard({
  hint,
  value,
  error,
  isNegative = false,
  ...inputProps
}: AmountInputCardProps) {
  const {colors} = useTheme();
  const {numberStyle, formatQuantity, toAmountInputText} = useFormatter();
  const [isFocused, setIsFocused] = useState(inputProps.autoFocus ?? false);
  // Away from the caret, the number is shown as it was understood, with grouping.
  const typedNumber = parseTypedNumber(value, numberStyle);
  const text =
    !isFocused && typedNumber.ok ? formatQuantity(typedNumber.value) : value;
  const {currencySymbol} = numberStyle;
  const symbolGap = /[a-z]$/i.test(currencySymbol) ? '\u00a0' : '';
  const prefix = (isNegative ? '−' : '') + currencySymbol + symbolGap;
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const characterCount = prefix.length + text.length + 1;
  const fittingFontSize =
    availableWidth / characterCount / CHARACTER_WIDTH_RATIO;
  const fontSize = Math.max(
    Math.min(TYPOGRAPHY.display.fontSize, fittingFontSize),
    MIN_FONT_SIZE,
  );

  return (
    <View>
      <View style={[styles.card, {backgroundColor: colors.brand}]}>
        <View style={styles.labels}>
          <AppText aria-hidden variant="label" color="onBrandAccent">
            {inputProps.label}
          </AppText>
          <FitToWidth align="right" style={styles.hint}>
            <AppText variant="caption" color="onBrandMuted">
              {hint}
            </AppText>
          </FitToWidth>
        </View>
        <View
          style={styles.inputRow}
          onLayout={event => setAvailableWidth(event.nativeEvent.layout.width)}>
          <AppText
            aria-hidden
            allowFontScaling={false}
            variant="display"
            color="onBrand"
            style={{fontSize}}>
            {prefix}
          </AppText>
          <PlainInput
            inputMode="decimal"
            value={text}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            allowFontScaling={false}
            placeholder={toAmountInputText(0)}
            placeholderTextColor={colors.onBrandMuted}
            cursorColor={colors.onBrandAccent}
            selectionColor={colors.onBrandMuted}
            style={[styles.input, {fontSize, color: colors.onBrand}]}
            {...inputProps}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACING.large,
    paddingTop: 14,
    paddingBottom: SPACING.gap,
    borderRadius: RADIUS.sheet,
  },
  labels: {flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  hint: {flex: 1},
  inputRow: {flexDirection: 'row', alignItems: 'center', gap: 2},
  input: {minHeight: 56, fontWeight: '700'},
});
