import { useTranslation } from 'react-i18next';
import { formatGrams } from '../i18n/format';
import AddBadge from './ui/AddBadge';
import AppText from './ui/AppText';
import ListRow from './ui/ListRow';

/** A row that logs `proteinG` when pressed. */
export default function PortionRow({ proteinG, ...rowProps }) {
  const { t } = useTranslation();

  return (
    <ListRow
      isTruncated
      aria-label={t('entry.logItem', { name: rowProps.title, grams: proteinG })}
      accessibilityHint={rowProps.subtitle}
      detail={<AppText weight="bold">{formatGrams(proteinG)}</AppText>}
      accessory={<AddBadge />}
      {...rowProps}
    />
  );
}
