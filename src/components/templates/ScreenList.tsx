import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACING} from '@constants/tokens';
import {SCREEN_CONTENT_PADDING} from './ScreenScroll';

interface ScreenListProps<Item> extends Omit<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  /** Elements, not components: a new component type would drop input focus. */
  header?: ReactElement;
  empty?: ReactElement;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualized screen body with the same padding as `ScreenScroll`. */
export function ScreenList<Item>({
  header,
  empty,
  ...listProps
}: ScreenListProps<Item>) {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onEndReachedThreshold={1}
      // The default scrolls past a row that is added at the top.
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={SCREEN_CONTENT_PADDING}
      ListHeaderComponent={
        header && <View style={styles.header}>{header}</View>
      }
      ListEmptyComponent={empty}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.gap, paddingBottom: SPACING.gap},
});
