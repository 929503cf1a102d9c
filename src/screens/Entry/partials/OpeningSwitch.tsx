import {useTranslation} from 'react-i18next';
import {Card} from '@components/atoms/Card';
import {SwitchRow} from '@components/molecules/SwitchRow';
import {isWithdrawalType, type MovementType} from '@ledger/movementTypes';
import {getSegmentType, getTypeGroup} from '../typeGroups';

interface OpeningSwitchProps {
  type: MovementType;
  onChange(type: MovementType): void;
}

/** "I already had this", offered for a deposit into a zone. */
export function OpeningSwitch({type, onChange}: OpeningSwitchProps) {
  const {t} = useTranslation();
  const {openingType} = getTypeGroup(type);
  if (!openingType || isWithdrawalType(type)) {
    return null;
  }
  return (
    <Card isList>
      <SwitchRow
        title={t('entry.opening.title')}
        subtitle={t('entry.opening.subtitle')}
        value={type === openingType}
        onChange={isOpening =>
          onChange(isOpening ? openingType : getSegmentType(type))
        }
      />
    </Card>
  );
}
