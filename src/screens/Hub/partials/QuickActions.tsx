import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@components/atoms/AppText';
import {FitToWidth} from '@components/atoms/FitToWidth';
import {IconBadge} from '@components/atoms/IconBadge';
import {Touchable} from '@components/atoms/Touchable';
import {MOVEMENT_TYPE_ICONS} from '@constants/icons';
import {SIZE, SPACING} from '@constants/tokens';
import {QUICK_ACTION_TYPES} from '@ledger/movementTypes';

export function QuickActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.actions}>
      {QUICK_ACTION_TYPES.map(type => (
        <Touchable
          key={type}
          label={t(`ledger.types.${type}`)}
          onPress={() => navigation.navigate('Entry', {template: {type}})}
          style={styles.action}>
          <IconBadge {...MOVEMENT_TYPE_ICONS[type]} size={SIZE.button} />
          <FitToWidth align="center">
            <AppText variant="small">{t(`hub.actions.${type}`)}</AppText>
          </FitToWidth>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    gap: 6,
    marginHorizontal: -SPACING.tiny,
    paddingVertical: 2,
  },
  action: {flex: 1, alignItems: 'center', gap: 6},
});
