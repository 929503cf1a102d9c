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
  const typedNumber = parseTypedNumber(value, numberStyle);
  const groupedText = typedNumber.ok
    ? formatQuantity(typedNumber.value)
    : value;
  const {currencySymbol} = numberStyle;
  const symbolGap = /[a-z]$/i.test(currencySymbol) ? '\u00a0' : '';
  const prefix = (isNegative ? '−' : '') + currencySymbol + symbolGap;
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const characterCount = prefix.length + groupedText.length + 1;
  const fittingFontSize =
    availableWidth / characterCount / CHARACTER_WIDTH_RATIO;
  const fontSize = Math.max(
    Math.min(TYPOGRAPHY.display.fontSize, fittingFontSize),
    MIN_FONT_SIZE,
  );
  const displayProps = {
    'aria-hidden': true,
    allowFontScaling: false,
    variant: 'display',
    color: 'onBrand',
    style: {fontSize},
  } as const;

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
          <AppText {...displayProps}>{prefix}</AppText>
          <PlainInput
            inputMode="decimal"
            value={value}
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
          {/* An overlay, since changing the input's own text would drop its selection. */}
          {!isFocused && groupedText !== value && (
            <View
              style={[
                StyleSheet.absoluteFill,
                styles.overlay,
                {backgroundColor: colors.brand},
              ]}>
              <AppText {...displayProps} numberOfLines={1}>
                {prefix + groupedText}
              </AppText>
            </View>
          )}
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
  overlay: {justifyContent: 'center', pointerEvents: 'none'},
  input: {minHeight: 56, fontWeight: '700'},
});
