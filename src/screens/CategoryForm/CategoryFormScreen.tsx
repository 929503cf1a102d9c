import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconBadge} from '@components/atoms/IconBadge';
import {IconButton} from '@components/atoms/IconButton';
import {FormTextField} from '@components/molecules/FormTextField';
import {SectionHeader} from '@components/molecules/SectionHeader';
import {SaveFooter} from '@components/templates/SaveFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {getCategoryIcon} from '@constants/icons';
import {SPACING} from '@constants/tokens';
import type {RootScreenProps} from '@navigation/routes';
import {CategoryIconOptions} from './partials/CategoryIconOptions';
import {useCategoryEditor} from './useCategoryEditor';

/** The height of a text field at the default font scale. */
const PREVIEW_SIZE = 59;

export function CategoryFormScreen({
  route: {params},
}: RootScreenProps<'CategoryForm'>) {
  const {t} = useTranslation();
  const {form, saveError, submitCategory, archiveCategory} =
    useCategoryEditor(params);
  const {field: iconField} = useController({
    control: form.control,
    name: 'icon',
  });
  const selectedIcon = getCategoryIcon(iconField.value);
  const isNew = params.categoryId === undefined;

  return (
    <ScreenLayout
      variant="modal"
      title={
        isNew
          ? t(`settings.categories.newTitles.${params.kind}`)
          : t('settings.categories.editTitle')
      }
      headerAction={
        !isNew && (
          <IconButton
            label={t('common.archive')}
            icon="archive-arrow-down-outline"
            onPress={archiveCategory}
          />
        )
      }>
      {/* Outside the scroll view, so its error shows beside any icon. */}
      <View style={styles.nameRow}>
        <IconBadge {...selectedIcon} size={PREVIEW_SIZE} />
        <FormTextField
          control={form.control}
          name="name"
          label={t('common.name')}
          placeholder={t(`settings.categories.examples.${params.kind}`)}
          autoFocus={isNew}
          returnKeyType="done"
          style={styles.nameField}
        />
      </View>
      <ScreenScroll>
        <SectionHeader variant="label" title={t('settings.categories.icon')} />
        <CategoryIconOptions
          value={selectedIcon.icon}
          onChange={iconField.onChange}
        />
      </ScreenScroll>
      <SaveFooter error={saveError} onSave={submitCategory} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  nameRow: {
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gap,
  },
  nameField: {flex: 1},
});
