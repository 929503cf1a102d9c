import {useRef} from 'react';
import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ScrollView} from 'react-native';
import {FormTextField} from '@components/molecules/FormTextField';
import {SaveFooter} from '@components/templates/SaveFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {useScrollAboveKeyboard} from '@hooks/useScrollAboveKeyboard';
import type {RootScreenProps} from '@navigation/routes';
import {CategoryField} from './partials/CategoryField';
import {useDirectionForm} from './useDirectionForm';

export function DirectionFormScreen({
  route: {params},
}: RootScreenProps<'DirectionForm'>) {
  const {t} = useTranslation();
  const {form, saveError, submitDirection} = useDirectionForm(params);
  const scrollRef = useRef<ScrollView>(null);
  const focusHandlers = useScrollAboveKeyboard(() =>
    scrollRef.current?.scrollToEnd(),
  );
  const isNew = params.directionId === undefined;

  return (
    <ScreenLayout
      variant="modal"
      title={
        isNew ? t('investments.form.newTitle') : t('investments.form.editTitle')
      }>
      <ScreenScroll ref={scrollRef}>
        <FormTextField
          control={form.control}
          name="name"
          label={t('common.name')}
          placeholder={t('investments.form.namePlaceholder')}
          autoFocus={isNew}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('purpose')}
        />
        <Controller
          control={form.control}
          name="category"
          render={({field}) => (
            <CategoryField value={field.value} onChange={field.onChange} />
          )}
        />
        <FormTextField
          control={form.control}
          name="purpose"
          label={t('investments.purpose')}
          placeholder={t('investments.form.purposePlaceholder')}
          multiline
          numberOfLines={3}
        />
        <FormTextField
          control={form.control}
          name="notes"
          label={t('investments.notes.label')}
          placeholder={t('investments.notes.placeholder')}
          multiline
          numberOfLines={6}
          {...focusHandlers}
        />
      </ScreenScroll>
      <SaveFooter error={saveError} onSave={submitDirection} />
    </ScreenLayout>
  );
}
