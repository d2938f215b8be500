import { useTranslation } from 'react-i18next';
import { VERDICT_TONES } from '../constants/appearance';
import Badge from './ui/Badge';

/** A null `verdict` reads "No density". */
export default function VerdictBadge({ verdict, ...badgeProps }) {
  const { t } = useTranslation();
  return (
    <Badge
      tone={VERDICT_TONES[verdict] ?? 'neutral'}
      label={t(`verdicts.${verdict ?? 'none'}`)}
      {...badgeProps}
    />
  );
}
