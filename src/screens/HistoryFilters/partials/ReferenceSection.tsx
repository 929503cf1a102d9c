import {useTranslation} from 'react-i18next';
import {useCatalog} from '@context/catalog';
import type {Reference} from '@ledger/movementTypes';
import {toCategoryOptions, toContainerOptions} from '../mappers';
import {FilterSection} from './FilterSection';
import {ReferenceField} from './ReferenceField';

interface ReferenceSectionProps {
  reference: Reference | undefined;
  onChange(reference: Reference | undefined): void;
}

/** A movement has one reference, so a choice in one field clears the other. */
export function ReferenceSection({reference, onChange}: ReferenceSectionProps) {
  const {t} = useTranslation();
  const catalog = useCatalog();
  const isCategory = reference?.kind === 'category';
  return (
    <FilterSection title={t('history.panel.reference')}>
      <ReferenceField
        label={t('ledger.references.category')}
        options={toCategoryOptions(catalog, t)}
        reference={isCategory ? reference : undefined}
        onChange={onChange}
      />
      <ReferenceField
        label={t('history.panel.container')}
        options={toContainerOptions(catalog, t)}
        reference={isCategory ? undefined : reference}
        onChange={onChange}
      />
    </FilterSection>
  );
}
