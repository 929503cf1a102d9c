import type {Tone} from './themes';

/** The colours that a goal can have: the stored value and how it is drawn. */
export const GOAL_COLORS = [
  {name: 'teal', color: '#17B39B', tone: 'savings'},
  {name: 'indigo', color: '#4B47E0', tone: 'balance'},
  {name: 'blue', color: '#2E9BEA', tone: 'sky'},
  {name: 'violet', color: '#C262E6', tone: 'investments'},
  {name: 'pink', color: '#EE5BA5', tone: 'pink'},
  {name: 'amber', color: '#F5A031', tone: 'crypto'},
] as const satisfies readonly {name: string; color: string; tone: Tone}[];

/** A colour outside the palette, from a backup, is drawn in the zone's own. */
export function getGoalTone(goalColor: string): Tone {
  const entry = GOAL_COLORS.find(
    ({color}) => color === goalColor.toUpperCase(),
  );
  return entry?.tone ?? 'savings';
}
