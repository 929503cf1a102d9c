import {z} from 'zod';
import {CATEGORY_KINDS, DIRECTION_CATEGORIES} from './entities';
import {
  allowAbsent,
  amountSchema,
  categoryNameSchema,
  idSchema,
  INVALID_VALUE,
  isoDateSchema,
  longTextSchema,
  nameSchema,
  priceSchema,
  shortTextSchema,
  symbolSchema,
  timestampSchema,
} from './fieldSchemas';

export const categorySchema = z.object(
  {
    id: idSchema,
    kind: z.enum(CATEGORY_KINDS, INVALID_VALUE),
    name: categoryNameSchema,
    icon: nameSchema,
    sortOrder: z.int(INVALID_VALUE),
    archived: z.boolean(INVALID_VALUE),
    presetKey: allowAbsent(nameSchema),
  },
  INVALID_VALUE,
);

export const goalSchema = z.object(
  {
    id: idSchema,
    name: nameSchema,
    target: amountSchema,
    deadline: allowAbsent(isoDateSchema),
    color: z.string(INVALID_VALUE).regex(/^#[0-9a-f]{6}$/i, INVALID_VALUE),
    archived: z.boolean(INVALID_VALUE),
    createdAt: timestampSchema,
  },
  INVALID_VALUE,
);

export const assetSchema = z.object(
  {
    id: idSchema,
    symbol: symbolSchema,
    name: nameSchema,
    manualPrice: allowAbsent(priceSchema),
    manualPriceAt: allowAbsent(timestampSchema),
    createdAt: timestampSchema,
  },
  INVALID_VALUE,
);

export const directionSchema = z.object(
  {
    id: idSchema,
    name: nameSchema,
    category: z.enum(DIRECTION_CATEGORIES, INVALID_VALUE),
    purpose: allowAbsent(shortTextSchema).transform(text => text ?? ''),
    notes: allowAbsent(longTextSchema).transform(text => text ?? ''),
    archived: z.boolean(INVALID_VALUE),
    createdAt: timestampSchema,
  },
  INVALID_VALUE,
);
