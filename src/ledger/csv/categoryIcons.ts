import {toSearchKey} from '../text';

const DEFAULT_ICON = 'shape';

/** Words that other apps' categories often contain. The first icon with a match wins. */
// prettier-ignore
export const KEYWORDS_BY_ICON = {
  briefcase: 'salary wage wages paycheck work sueldo salario nomina gehalt lohn',
  cart: 'groceries grocery supermarket food supermercado comida alimentacion lebensmittel',
  'silverware-fork-knife': 'dining restaurant restaurants eating lunch restaurante restaurantes essen',
  coffee: 'coffee cafe kaffee',
  'glass-cocktail': 'drinks bar bars social bebidas',
  'gas-station': 'fuel petrol gasolina tanken',
  car: 'car taxi parking auto coche',
  bus: 'transport transit transportation transporte verkehr',
  home: 'house home rent mortgage household casa hogar alquiler vivienda wohnen miete haushalt',
  flash: 'bills utilities electricity facturas servicios luz strom',
  cellphone: 'phone internet communications telefono movil handy',
  'heart-pulse': 'health medical doctor salud gesundheit',
  dumbbell: 'sport sports fitness gym deporte gimnasio',
  'content-cut': 'beauty toiletry belleza',
  'tshirt-crew': 'clothes clothing apparel ropa kleidung',
  shopping: 'shopping compras einkaufen',
  'movie-open': 'entertainment leisure culture fun ocio entretenimiento freizeit',
  school: 'education school educacion bildung',
  airplane: 'travel holiday holidays vacation viajes reisen urlaub',
  paw: 'pet pets mascotas haustiere',
  'baby-carriage': 'kids children baby hijos kinder',
  gift: 'gift gifts regalos geschenke',
  'shield-check': 'insurance seguro seguros versicherung',
  autorenew: 'subscription subscriptions suscripciones abos',
  bank: 'bank fees interest tax taxes deposits impuestos intereses steuern zinsen',
  cash: 'bonus allowance cash efectivo',
};

export function suggestCategoryIcon(name: string): string {
  const words = toSearchKey(name).split(/[^a-z]+/);
  const match = Object.entries(KEYWORDS_BY_ICON).find(([, keywords]) =>
    keywords.split(' ').some(keyword => words.includes(keyword)),
  );
  return match?.[0] ?? DEFAULT_ICON;
}
