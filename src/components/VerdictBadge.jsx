import { VERDICT_TONES } from '../constants/appearance';
import { describeVerdict } from '../i18n/foods';
import Badge from './ui/Badge';

export default function VerdictBadge({ verdict, ...badgeProps }) {
  return (
    <Badge
      tone={VERDICT_TONES[verdict] ?? 'neutral'}
      label={describeVerdict(verdict)}
      {...badgeProps}
    />
  );
}
