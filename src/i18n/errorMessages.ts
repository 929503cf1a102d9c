import type {TFunction} from 'i18next';
import {getViolation, type ValidationCode} from '@ledger/errors';
import {MAX_AMOUNT, MIN_AMOUNT} from '@ledger/money';
import type {Formatter} from './formatter';

export function createErrorMessages(t: TFunction, formatter: Formatter) {
  const {formatAmount, formatDate, formatQuantity} = formatter;

  function describeReason(reason: ValidationCode): string {
    return t(`errors.validation.${reason}`, {
      minimum: formatAmount(MIN_AMOUNT),
      maximum: formatAmount(MAX_AMOUNT),
      example: formatter.toInputText('12.50'),
    });
  }

  /** Anything but a rule violation is reported as a failed write. */
  function describeWriteError(error: unknown): string {
    const violation = getViolation(error);
    if (violation === null) {
      return t('errors.saveFailed');
    }
    switch (violation.code) {
      case 'invalidField':
        return describeReason(violation.reason);
      case 'amountUnavailable':
        return t('errors.onlyAvailable', {
          available: formatAmount(violation.available),
        });
      case 'quantityUnavailable':
        return t('errors.onlyAvailable', {
          available: formatQuantity(violation.available),
        });
      case 'goalOverdrawn':
      case 'directionOverdrawn':
        return t(`errors.${violation.code}`, {
          shortfall: formatAmount(violation.shortfall),
        });
      case 'holdingOversold':
        return t('errors.holdingOversold', {date: formatDate(violation.date)});
      case 'negativeBalance':
        // The text breaks before the amount, or it could wrap after the minus.
        return t('errors.negativeBalance', {
          balance: formatAmount(violation.balance),
        });
      default:
        return t(`errors.${violation.code}`);
    }
  }

  return {describeReason, describeWriteError};
}
