import { joinList } from '../../i18n/format';
import AppText from './AppText';
import Icon from './Icon';
import ListRow from './ListRow';

/** A row that leads elsewhere, with its current `value` beside the chevron. */
export default function NavigationRow({ value, accessoryIcon = 'chevron-forward', ...rowProps }) {
  return (
    <ListRow
      aria-label={joinList(rowProps.title, rowProps.subtitle, value)}
      detail={value && <AppText color="textSecondary">{value}</AppText>}
      accessory={<Icon name={accessoryIcon} size={18} color="textSecondary" />}
      {...rowProps}
    />
  );
}
