import {useEffect, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {Dropdown, type IDropdownRef} from 'react-native-element-dropdown';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import type {TonedIcon} from '@constants/icons';
import {RADIUS, SPACING} from '@constants/tokens';
import {useTheme} from '@context/theme';
import {toSearchKey} from '@ledger/text';
import {AppText} from '../atoms/AppText';
import {Icon} from '../atoms/Icon';
import {IconBadge} from '../atoms/IconBadge';
import {useBottomInset} from '../atoms/useBottomInset';
import {useIsVoiceOverEnabled} from '../atoms/useIsVoiceOverEnabled';
import {ListRow} from '../molecules/ListRow';
import {PickerHeader} from '../molecules/PickerHeader';
import {SearchField} from '../molecules/SearchField';
import {useDialog} from './DialogProvider';

const MIN_OPTIONS_FOR_SEARCH = 13;
const MAX_HEIGHT_RATIO = 0.9;

export interface PickerOption {
  value: string;
  label: string;
  subtitle?: string;
  badge?: TonedIcon;
}

interface OptionPickerProps {
  title: string;
  options: readonly PickerOption[];
  value: string | null;
  /** Called after the list has closed, so it may open another modal. */
  onChange(value: string): void;
  /** Renders the control that opens the list. */
  children(openPicker: () => void): ReactNode;
}

function filterOptions(options: readonly PickerOption[], searchText: string) {
  const searchKey = toSearchKey(searchText.trim());
  return (
    options
      .filter(({label, subtitle = ''}) =>
        toSearchKey(`${label} ${subtitle}`).includes(searchKey),
      )
      // Dropdown mutates its items.
      .map(option => ({...option}))
  );
}

/**
 * Dropdown's modal list, styled as a sheet. Its own trigger and rows have no
 * accessibility role, so the trigger is hidden and the rows are replaced.
 */
export function OptionPicker({
  title,
  options,
  value,
  onChange,
  children,
}: OptionPickerProps) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {width, height} = useSafeAreaFrame();
  // Not a percentage: on some devices Dropdown pads its container down to the
  // trigger, and Yoga resolves a percentage against what is left.
  const maxHeight = height * MAX_HEIGHT_RATIO;
  const bottomInset = useBottomInset();
  const showDialog = useDialog();
  const isVoiceOverEnabled = useIsVoiceOverEnabled();
  const dropdownRef = useRef<IDropdownRef>(null);
  const [searchText, setSearchText] = useState('');
  const [selectedValue, setSelectedValue] = useState<string | null>(null);
  const isSearchable = options.length >= MIN_OPTIONS_FOR_SEARCH;

  useEffect(() => {
    if (selectedValue !== null) {
      setSelectedValue(null);
      onChange(selectedValue);
    }
  }, [selectedValue, onChange]);

  function openPicker() {
    Keyboard.dismiss();
    setSearchText('');
    dropdownRef.current?.open();
  }

  /** Dropdown's modal is one accessibility element, so VoiceOver reaches no row. */
  async function openMenu() {
    setSelectedValue(
      await showDialog({
        title,
        layout: 'menu',
        actions: options.map(option => ({
          value: option.value,
          label: option.label,
          subtitle: option.subtitle,
          isSelected: option.value === value,
        })),
      }),
    );
  }

  function selectOption(option: PickerOption) {
    dropdownRef.current?.close();
    setSelectedValue(option.value);
  }

  const header = (
    <PickerHeader title={title} onClose={() => dropdownRef.current?.close()}>
      {isSearchable && (
        <SearchField
          label={t('common.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
    </PickerHeader>
  );

  return (
    <>
      {children(isVoiceOverEnabled ? openMenu : openPicker)}
      <Dropdown
        ref={dropdownRef}
        mode="modal"
        dropdownPosition="bottom"
        data={filterOptions(options, searchText)}
        labelField="label"
        valueField="value"
        onChange={selectOption}
        autoScroll={false}
        search
        renderInputSearch={() => header}
        renderRightIcon={() => null}
        renderItem={(option: PickerOption) => (
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            leading={option.badge && <IconBadge {...option.badge} />}
            trailing={
              option.value === value ? <Icon name="check" color="link" /> : null
            }
            onPress={() => selectOption(option)}
          />
        )}
        flatListProps={{
          accessibilityLabel: title,
          initialNumToRender: 16,
          contentContainerStyle: {paddingBottom: bottomInset + SPACING.gutter},
          ListEmptyComponent: (
            <AppText color="textMuted" align="center" style={styles.empty}>
              {t('common.noMatches')}
            </AppText>
          ),
        }}
        backgroundColor={colors.scrim}
        activeColor={colors.background}
        style={styles.anchor}
        placeholderStyle={styles.hidden}
        selectedTextStyle={styles.hidden}
        containerStyle={[
          styles.sheet,
          {
            backgroundColor: colors.background,
            borderColor: colors.surfaceMuted,
            width,
            maxHeight,
          },
          // A fixed height keeps the search field still while the list shrinks.
          isSearchable && {height: maxHeight},
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // Dropdown opens only if its trigger has a width.
  anchor: {position: 'absolute', width: 2, height: 2},
  hidden: {display: 'none'},
  sheet: {
    position: 'absolute',
    bottom: 0,
    // Replaces the trigger's offset, which Dropdown applies on tablets.
    left: undefined,
    alignSelf: 'center',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  empty: {padding: SPACING.section},
});
