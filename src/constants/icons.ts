import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {DirectionCategory} from '@ledger/entities';
import type {MovementType} from '@ledger/movementTypes';
import type {Tone} from './themes';

export type IconName = MaterialDesignIconsIconName;

export interface TonedIcon {
  icon: IconName;
  tone: Tone;
}

const FALLBACK_CATEGORY_ICON: TonedIcon = {icon: 'shape', tone: 'neutral'};

/** The icons that a category can have. Each brings its colour. */
export const CATEGORY_ICONS = [
  {icon: 'cart', tone: 'positive'},
  {icon: 'silverware-fork-knife', tone: 'crypto'},
  {icon: 'coffee', tone: 'crypto'},
  {icon: 'glass-cocktail', tone: 'pink'},
  {icon: 'bus', tone: 'balance'},
  {icon: 'car', tone: 'balance'},
  {icon: 'gas-station', tone: 'sky'},
  {icon: 'bike', tone: 'savings'},
  {icon: 'home', tone: 'investments'},
  {icon: 'sofa', tone: 'investments'},
  {icon: 'tools', tone: 'neutral'},
  {icon: 'flash', tone: 'crypto'},
  {icon: 'water', tone: 'sky'},
  {icon: 'cellphone', tone: 'balance'},
  {icon: 'heart-pulse', tone: 'negative'},
  {icon: 'pill', tone: 'negative'},
  {icon: 'dumbbell', tone: 'savings'},
  {icon: 'content-cut', tone: 'pink'},
  {icon: 'shopping', tone: 'savings'},
  {icon: 'tshirt-crew', tone: 'sky'},
  {icon: 'movie-open', tone: 'pink'},
  {icon: 'music', tone: 'investments'},
  {icon: 'controller', tone: 'balance'},
  {icon: 'book-open-variant', tone: 'crypto'},
  {icon: 'school', tone: 'balance'},
  {icon: 'airplane', tone: 'sky'},
  {icon: 'paw', tone: 'crypto'},
  {icon: 'baby-carriage', tone: 'pink'},
  {icon: 'gift', tone: 'pink'},
  {icon: 'hand-heart', tone: 'negative'},
  {icon: 'briefcase', tone: 'positive'},
  {icon: 'laptop', tone: 'sky'},
  {icon: 'cash', tone: 'positive'},
  {icon: 'bank', tone: 'balance'},
  {icon: 'shield-check', tone: 'savings'},
  {icon: 'receipt-text', tone: 'neutral'},
  {icon: 'autorenew', tone: 'investments'},
  {icon: 'trending-up', tone: 'positive'},
  {icon: 'trending-down', tone: 'negative'},
  {icon: 'shape', tone: 'neutral'},
] as const satisfies readonly TonedIcon[];

/** A backup may name an icon that this version lacks. */
export function getCategoryIcon(iconName: string): TonedIcon {
  return (
    CATEGORY_ICONS.find(({icon}) => icon === iconName) ?? FALLBACK_CATEGORY_ICON
  );
}

export const MOVEMENT_TYPE_ICONS: Record<MovementType, TonedIcon> = {
  income: {icon: 'arrow-bottom-left', tone: 'positive'},
  expense: {icon: 'arrow-top-right', tone: 'negative'},
  refund: {icon: 'cash-refund', tone: 'positive'},
  adjust_in: {icon: 'scale-balance', tone: 'balance'},
  adjust_out: {icon: 'scale-balance', tone: 'balance'},
  save_in: {icon: 'piggy-bank', tone: 'savings'},
  save_out: {icon: 'arrow-u-left-top', tone: 'savings'},
  save_opening: {icon: 'flag', tone: 'savings'},
  crypto_buy: {icon: 'bitcoin', tone: 'crypto'},
  crypto_sell: {icon: 'arrow-u-left-top', tone: 'crypto'},
  crypto_opening: {icon: 'flag', tone: 'crypto'},
  invest_in: {icon: 'chart-line', tone: 'investments'},
  invest_out: {icon: 'arrow-u-left-top', tone: 'investments'},
  invest_opening: {icon: 'flag', tone: 'investments'},
};

export const DIRECTION_CATEGORY_ICONS: Record<DirectionCategory, IconName> = {
  stocks: 'chart-line',
  funds: 'chart-donut',
  real_estate: 'home-city',
  business: 'store',
  education: 'school',
  other: 'shape',
};
