import type {TFunction} from 'i18next';
import {getCategoryIcon, MOVEMENT_TYPE_ICONS} from '@constants/icons';
import type {Formatter} from '@i18n/formatter';
import {getReferenceName} from '@ledger/catalog';
import {getLocalDate} from '@ledger/dates';
import type {Catalog, Movement} from '@ledger/entities';
import {
  getBalanceEffect,
  getReference,
  getReferenceEffect,
  isOpeningType,
  isZoneType,
  MOVEMENT_RULES,
} from '@ledger/movementTypes';
import type {AmountRowContent} from './AmountRow';

interface RowContext {
  catalog: Catalog;
  formatter: Formatter;
  t: TFunction;
}

function joinDetails(...details: (string | null)[]): string {
  return details.filter(Boolean).join(' · ');
}

function getRecordName(movement: Movement, catalog: Catalog): string {
  const reference = getReference(movement);
  return reference ? getReferenceName(catalog, reference) : '';
}

function getTimelineTexts(movement: Movement, context: RowContext) {
  const {catalog, formatter, t} = context;
  const {type, note, quantity, unitPrice} = movement;
  const name = getRecordName(movement, catalog);
  if (type === 'adjust_in' || type === 'adjust_out') {
    return {title: t('ledger.adjustment'), subtitle: joinDetails(note)};
  }
  if (isZoneType(type) && quantity !== null && unitPrice !== null) {
    const trade = t('ledger.quantityAtPrice', {
      quantity: formatter.formatQuantity(quantity),
      price: formatter.formatPrice(unitPrice),
    });
    return {
      title: t(`ledger.events.${type}`, {subject: name}),
      subtitle: joinDetails(trade, note),
    };
  }
  const isTypeImplied = type === 'income' || type === 'expense';
  return {
    title: name,
    subtitle: joinDetails(
      isTypeImplied ? null : t(`ledger.types.${type}`),
      note,
    ),
  };
}

/** A row of the Hub or History. Its sign is the effect on the main balance. */
export function getTimelineRowContent(
  movement: Movement,
  context: RowContext,
): AmountRowContent {
  const {type, categoryId} = movement;
  const category = context.catalog.categories.find(({id}) => id === categoryId);
  const isSigned = !isOpeningType(type);
  return {
    ...(category ? getCategoryIcon(category.icon) : MOVEMENT_TYPE_ICONS[type]),
    ...getTimelineTexts(movement, context),
    amount: isSigned ? getBalanceEffect(movement) : movement.amount,
    isSigned,
    caption: context.t(`ledger.zones.${MOVEMENT_RULES[type].zone}`),
  };
}

/**
 * A row of a goal's, asset's or direction's own screen. Its sign is the effect
 * on that goal or direction. A trade shows its amount and its fee apart.
 */
export function getDetailRowContent(
  movement: Movement,
  {catalog, formatter, t}: RowContext,
): AmountRowContent {
  const {type, note, quantity, unitPrice, fee} = movement;
  if (!isZoneType(type)) {
    throw new TypeError(`Movement type ${type} has no detail screen`);
  }
  const date = formatter.formatRelativeDate(getLocalDate(movement.occurredAt));
  const price =
    unitPrice && t('ledger.atPrice', {price: formatter.formatPrice(unitPrice)});
  const subject =
    quantity &&
    formatter.formatHolding(quantity, getRecordName(movement, catalog));
  const effect = getReferenceEffect(movement);
  const {icon, tone} = MOVEMENT_TYPE_ICONS[type];
  return {
    icon,
    tone: effect < 0 ? 'neutral' : tone,
    title: t(`ledger.events.${type}`, {subject}),
    subtitle: joinDetails(date, price, note),
    amount: quantity ? movement.amount : effect,
    isSigned: !quantity,
    maxLineCount: quantity ? 3 : 1,
    caption: fee ? t('ledger.fee', {fee: formatter.formatAmount(fee)}) : '',
  };
}
