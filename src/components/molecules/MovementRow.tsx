import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '@context/formatter';
import type {Catalog, Movement} from '@ledger/entities';
import {AmountRow} from './AmountRow';
import {getDetailRowContent, getTimelineRowContent} from './movementRowContent';

interface MovementRowProps {
  movement: Movement;
  catalog: Catalog;
  /** `detail` is for the screen of the movement's goal, asset or direction. */
  variant?: 'timeline' | 'detail';
  onPress?(movement: Movement): void;
}

export const MovementRow = memo(function MovementRowView({
  movement,
  catalog,
  variant = 'timeline',
  onPress,
}: MovementRowProps) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const getContent =
    variant === 'timeline' ? getTimelineRowContent : getDetailRowContent;
  return (
    <AmountRow
      {...getContent(movement, {catalog, formatter, t})}
      onPress={onPress && (() => onPress(movement))}
    />
  );
});
