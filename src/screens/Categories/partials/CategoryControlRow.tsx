import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {IconBadge} from '@components/atoms/IconBadge';
import {getCategoryIcon} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import type {Category} from '@ledger/entities';

interface CategoryControlRowProps {
  category: Category;
  /** The buttons at the trailing edge. */
  children: ReactNode;
}

export function CategoryControlRow({
  category: {name, icon, archived},
  children,
}: CategoryControlRowProps) {
  const badge = getCategoryIcon(icon);
  return (
    <View style={styles.row}>
      <IconBadge icon={badge.icon} tone={archived ? 'neutral' : badge.tone} />
      <AppText
        variant="rowTitle"
        color={archived ? 'textMuted' : 'text'}
        style={styles.name}>
        {name}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.tiny,
    // With the 44-point buttons this equals the height of a ListRow.
    paddingVertical: 6,
  },
  name: {flex: 1, marginLeft: SPACING.gap, fontWeight: '400'},
});
