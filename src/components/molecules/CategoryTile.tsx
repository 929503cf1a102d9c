import {StyleSheet, View} from 'react-native';
import type {TonedIcon} from '@constants/icons';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {AppText} from '../atoms/AppText';
import {FitToWidth} from '../atoms/FitToWidth';
import {Icon} from '../atoms/Icon';
import {Touchable} from '../atoms/Touchable';

export const TILE_SPACING = 3;
/** A longer line would be unreadable once scaled to the tile. */
const MAX_LINE_LENGTH = 13;

function shortenLine(line: string): string {
  const characters = Array.from(line);
  return characters.length > MAX_LINE_LENGTH
    ? `${characters.slice(0, MAX_LINE_LENGTH - 1).join('')}…`
    : line;
}

/** Breaks at the first space only, since automatic wrapping splits long words. */
function splitIntoLines(text: string): string[] {
  const spaceIndex = text.indexOf(' ');
  const lines =
    text.length > MAX_LINE_LENGTH && spaceIndex > 0
      ? [text.slice(0, spaceIndex), text.slice(spaceIndex + 1)]
      : [text];
  return lines.map(shortenLine);
}

interface CategoryTileProps extends TonedIcon {
  text: string;
  label?: string;
  /** Undefined for a tile that is not an option. */
  isSelected?: boolean;
  onPress(): void;
}

/** A quarter of a row wide. */
export function CategoryTile({
  icon,
  tone,
  text,
  label = text,
  isSelected,
  onPress,
}: CategoryTileProps) {
  const {colors} = useTheme();
  return (
    <View style={styles.cell}>
      <Touchable
        role={isSelected === undefined ? 'button' : 'radio'}
        label={label}
        aria-checked={isSelected}
        onPress={onPress}
        style={[
          styles.tile,
          {backgroundColor: isSelected ? colors.primary : colors.surface},
        ]}>
        <Icon name={icon} color={isSelected ? 'onPrimary' : tone} />
        <FitToWidth align="center">
          <AppText
            variant="small"
            color={isSelected ? 'onPrimary' : 'text'}
            align="center">
            {splitIntoLines(text).join('\n')}
          </AppText>
        </FitToWidth>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {width: '25%', padding: TILE_SPACING},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingVertical: 10,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADIUS.control,
  },
});
