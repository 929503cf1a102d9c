import {z} from 'zod';
import {
  Decimal,
  MAX_INTEGER_DIGITS,
  PRICE_DECIMAL_PLACES,
  QUANTITY_DECIMAL_PLACES,
} from './decimal';
import {createFieldError, type ValidationCode} from './errors';
import {MAX_AMOUNT, MIN_AMOUNT} from './money';
import {countCharacters} from './text';

export const TEXT_LIMITS = {
  categoryName: 30,
  name: 40,
  shortText: 200,
  longText: 2000,
  symbolMinimum: 2,
  symbolMaximum: 10,
} as const;

/** The message of every schema issue is a validation code. */
export function withReason(reason: ValidationCode) {
  return {error: reason};
}

export const INVALID_VALUE = withReason('invalidValue');

/** With the `u` flag, a surrogate pair is one code point and does not match. */
const UNPAIRED_SURROGATE = /[\ud800-\udfff]/u;

/** SQLite bindings cut text at NUL and replace unpaired surrogates. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE.test(text);
}

function createTextSchema(maxLength: number, tooLongReason: ValidationCode) {
  return z
    .string(INVALID_VALUE)
    .trim()
    .refine(
      // Counting code points is slow, and there are at most `length` of them.
      text => text.length <= maxLength || countCharacters(text) <= maxLength,
      withReason(tooLongReason),
    )
    .refine(isStorableText, withReason('invalidCharacter'));
}

function createDecimalSchema(decimalPlaces: number) {
  const pattern = `^\\d{1,${MAX_INTEGER_DIGITS}}(\\.\\d{1,${decimalPlaces}})?$`;
  return z
    .string(INVALID_VALUE)
    .regex(new RegExp(pattern), INVALID_VALUE)
    .regex(/[1-9]/, withReason('zeroNumber'))
    .transform(text => new Decimal(text).toFixed());
}

export const idSchema = z
  .string(withReason('required'))
  .regex(/^[!-~]{1,64}$/, INVALID_VALUE);

export const amountSchema = z
  .int(INVALID_VALUE)
  .min(MIN_AMOUNT, withReason('zeroNumber'))
  .max(MAX_AMOUNT, withReason('amountTooLarge'));

export const feeSchema = z
  .int(INVALID_VALUE)
  .min(0, withReason('negativeNumber'))
  .max(MAX_AMOUNT, withReason('amountTooLarge'));

export const quantitySchema = createDecimalSchema(QUANTITY_DECIMAL_PLACES);
export const priceSchema = createDecimalSchema(PRICE_DECIMAL_PLACES);

export const isoDateSchema = z.iso.date(withReason('invalidDate'));
export const timestampSchema = z.iso.datetime({
  offset: true,
  ...withReason('invalidDate'),
});

export const nameSchema = createTextSchema(TEXT_LIMITS.name, 'nameTooLong').min(
  1,
  withReason('nameRequired'),
);

export const categoryNameSchema = createTextSchema(
  TEXT_LIMITS.categoryName,
  'categoryNameTooLong',
).min(1, withReason('nameRequired'));

/** A movement's note or a direction's purpose. */
export const shortTextSchema = createTextSchema(
  TEXT_LIMITS.shortText,
  'shortTextTooLong',
);

/** A direction's notes. */
export const longTextSchema = createTextSchema(
  TEXT_LIMITS.longText,
  'longTextTooLong',
);

export const symbolSchema = z
  .string(INVALID_VALUE)
  .trim()
  .toUpperCase()
  .min(TEXT_LIMITS.symbolMinimum, withReason('symbolLength'))
  .max(TEXT_LIMITS.symbolMaximum, withReason('symbolLength'))
  .regex(/^[A-Z0-9.$_+-]*$/, withReason('symbolCharacters'));

/** Accepts an absent value and gives null for it. */
export function allowAbsent<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

/** Throws `invalidField` for the first issue. */
export function parseRecord<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  throw createFieldError(
    issue?.path.join('.') ?? '',
    issue?.message as ValidationCode,
  );
}
