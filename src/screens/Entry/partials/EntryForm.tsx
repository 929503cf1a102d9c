import {Controller} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@components/atoms/IconButton';
import {SegmentedControl} from '@components/molecules/SegmentedControl';
import {CategoryTiles} from '@components/organisms/CategoryTiles';
import {DateAndNoteFields} from '@components/organisms/DateAndNoteFields';
import {SaveFooter} from '@components/templates/SaveFooter';
import {ScreenLayout} from '@components/templates/ScreenLayout';
import {ScreenScroll} from '@components/templates/ScreenScroll';
import {isTradeType, MOVEMENT_RULES} from '@ledger/movementTypes';
import type {RootStackParamList} from '@navigation/routes';
import type {EntryContext} from '@services/movementLoaders';
import {getSegmentType, getTypeGroup} from '../typeGroups';
import {useEntryForm} from '../useEntryForm';
import {AmountField} from './AmountField';
import {ContainerField} from './ContainerField';
import {FollowUpActions} from './FollowUpActions';
import {OpeningSwitch} from './OpeningSwitch';
import {TradeFields} from './TradeFields';
import {TypeMenuButton} from './TypeMenuButton';

interface EntryFormProps {
  context: EntryContext;
  params: RootStackParamList['Entry'];
}

export function EntryForm({context, params}: EntryFormProps) {
  const {t} = useTranslation();
  const entry = useEntryForm(context, params);
  const {storedMovement} = context;
  const {type} = entry.values;
  const {referenceKind} = MOVEMENT_RULES[type];

  return (
    <ScreenLayout
      variant="modal"
      title={
        storedMovement
          ? t('entry.editTitle')
          : t(`entry.titles.${getSegmentType(type)}`)
      }
      headerAction={
        <>
          <TypeMenuButton type={type} onChange={entry.changeType} />
          {storedMovement && (
            <IconButton
              label={t('common.delete')}
              icon="trash-can-outline"
              color="negative"
              onPress={entry.deleteEntry}
            />
          )}
        </>
      }>
      <ScreenScroll>
        <SegmentedControl
          label={t('entry.type')}
          options={getTypeGroup(type).types.map(value => ({
            value,
            label: t(`entry.segments.${value}`),
          }))}
          value={getSegmentType(type)}
          onChange={entry.changeType}
        />
        <AmountField entry={entry} />
        {referenceKind && (
          <Controller
            control={entry.form.control}
            name="referenceId"
            render={({field, fieldState}) => {
              const fieldProps = {
                value: field.value,
                onChange: field.onChange,
                error: fieldState.error?.message,
              };
              return referenceKind === 'category' ? (
                <CategoryTiles
                  categories={entry.selectableCatalog.categories}
                  sums={context.sums}
                  {...fieldProps}
                />
              ) : (
                <ContainerField
                  kind={referenceKind}
                  catalog={entry.selectableCatalog}
                  context={context}
                  {...fieldProps}
                />
              );
            }}
          />
        )}
        {isTradeType(type) && <TradeFields entry={entry} />}
        <DateAndNoteFields control={entry.form.control} />
        <OpeningSwitch type={type} onChange={entry.changeType} />
        {storedMovement && <FollowUpActions movement={storedMovement} />}
      </ScreenScroll>
      <SaveFooter error={entry.saveError} onSave={entry.submitEntry} />
    </ScreenLayout>
  );
}
