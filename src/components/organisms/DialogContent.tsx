import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import {AppText} from '../atoms/AppText';
import {Button, type ButtonVariant} from '../atoms/Button';
import {Icon} from '../atoms/Icon';
import {ListRow} from '../molecules/ListRow';

export interface DialogAction<Value> {
  value: Value;
  label: string;
  /** In a menu, only `destructive` has an effect. */
  variant?: ButtonVariant;
  /** Menus only. */
  icon?: IconName;
  subtitle?: string;
  isSelected?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** `buttons` asks a question; `menu` lists actions or options as rows. */
  layout?: 'buttons' | 'menu';
  actions: readonly DialogAction<Value>[];
  cancelLabel?: string;
}

interface DialogContentProps {
  request: DialogRequest<unknown>;
  /** Null cancels. */
  onSelect(value: unknown): void;
}

export function DialogContent({request, onSelect}: DialogContentProps) {
  const {t} = useTranslation();
  const {message, layout = 'buttons', actions, cancelLabel} = request;
  return (
    <>
      {message && <AppText color="textMuted">{message}</AppText>}
      {layout === 'menu' && (
        <View style={styles.menu}>
          {actions.map(
            ({value, label, variant, isSelected, ...rowProps}, index) => (
              <ListRow
                key={index}
                title={label}
                role={isSelected === undefined ? 'button' : 'radio'}
                aria-checked={isSelected}
                isDestructive={variant === 'destructive'}
                trailing={
                  isSelected ? <Icon name="check" color="link" /> : null
                }
                onPress={() => onSelect(value)}
                {...rowProps}
              />
            ),
          )}
        </View>
      )}
      <View style={styles.buttons}>
        {layout === 'buttons' &&
          actions.map(({value, label, variant}) => (
            <Button
              key={label}
              label={label}
              variant={variant}
              onPress={() => onSelect(value)}
            />
          ))}
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="muted"
          onPress={() => onSelect(null)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  menu: {marginHorizontal: -SPACING.gutter},
  buttons: {gap: SPACING.small, marginTop: SPACING.tiny},
});
