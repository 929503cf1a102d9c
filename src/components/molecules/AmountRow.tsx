import {StyleSheet, View} from 'react-native';
import type {TonedIcon} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {useFormatter} from '@context/formatter';
import type {Hundredths} from '@ledger/money';
import {Amount} from '../atoms/Amount';
import {AppText} from '../atoms/AppText';
import {IconBadge} from '../atoms/IconBadge';
import {Touchable} from '../atoms/Touchable';

/** Past this, the longest amount would leave no room for the title. */
const MAX_AMOUNT_FONT_SCALE = 1.3;
/** A longer amount is drawn smaller, for the same reason. */
const MAX_FULL_SIZE_LENGTH = 14;

export interface AmountRowContent extends TonedIcon {
  title: string;
  subtitle: string;
  amount: Hundredths;
  isSigned: boolean;
  /** Shown below the amount. */
  caption: string;
  /** For the title and the subtitle, where they hold numbers. Defaults to 1. */
  maxLineCount?: number;
}

/** Without `onPress`, the row is read-only. */
export function AmountRow({
  icon,
  tone,
  title,
  subtitle,
  amount,
  isSigned,
  caption,
  maxLineCount = 1,
  onPress,
}: AmountRowContent & {onPress?(): void}) {
  const {formatAmount} = useFormatter();
  const signMode = isSigned ? 'always' : 'negative';
  const amountText = formatAmount(amount, signMode);
  const label = [title, subtitle, amountText, caption]
    .filter(Boolean)
    .join(', ');
  const content = (
    <>
      <IconBadge icon={icon} tone={tone} />
      <View style={styles.titles}>
        <AppText variant="rowTitle" numberOfLines={maxLineCount}>
          {title}
        </AppText>
        {subtitle !== '' && (
          <AppText
            variant="caption"
            color="textMuted"
            numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View style={styles.figures}>
        <Amount
          value={amount}
          signMode={signMode}
          variant={
            amountText.length > MAX_FULL_SIZE_LENGTH
              ? 'captionStrong'
              : 'strong'
          }
          color={isSigned && amount > 0 ? 'positive' : 'text'}
          maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}
        />
        {caption !== '' && (
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={MAX_AMOUNT_FONT_SCALE}>
            {caption}
          </AppText>
        )}
      </View>
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
  },
  titles: {flex: 1},
  figures: {alignItems: 'flex-end'},
});
