import type {Catalog} from '@ledger/entities';
import {createRequiredContext} from './createRequiredContext';

export const [CatalogContext, useCatalog] =
  createRequiredContext<Catalog>('CatalogContext');
