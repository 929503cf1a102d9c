import type {Catalog} from './entities';
import type {Reference} from './movementTypes';

/** Returns an asset's symbol or another record's name, or '' if it is gone. */
export function getReferenceName(
  catalog: Catalog,
  {kind, id}: Reference,
): string {
  const hasId = (record: {id: string}) => record.id === id;
  switch (kind) {
    case 'category':
      return catalog.categories.find(hasId)?.name ?? '';
    case 'goal':
      return catalog.goals.find(hasId)?.name ?? '';
    case 'asset':
      return catalog.assets.find(hasId)?.symbol ?? '';
    case 'direction':
      return catalog.directions.find(hasId)?.name ?? '';
  }
}
