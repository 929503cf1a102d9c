import type {TonedIcon} from '@constants/icons';
import {SIZE} from '@constants/tokens';
import {BadgeFrame} from './BadgeFrame';
import {Icon} from './Icon';

export function IconBadge({
  icon,
  tone,
  size = SIZE.badge,
}: TonedIcon & {size?: number}) {
  return (
    <BadgeFrame tone={tone} size={size}>
      <Icon name={icon} color={tone} size={Math.round(size / 2)} />
    </BadgeFrame>
  );
}
