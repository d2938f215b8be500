import { useTranslation } from 'react-i18next';
import Footnote from '../../../components/ui/Footnote';
import { REFERENCES } from '../../../data/references';
import { useOpenLink } from '../../../hooks/useOpenLink';

/**
 * `source` is `packagedFoods` or `stapleFoods`; null omits the link. `action` follows the credit.
 */
export default function DataCredit({ source, action }) {
  const { t } = useTranslation();
  const { openLink } = useOpenLink();
  const credit = source && {
    role: 'link',
    label: t(`food.credit.${source}`),
    onPress: () => openLink(REFERENCES.find(({ key }) => key === source).url),
  };

  return <Footnote links={[credit, action].filter(Boolean)} />;
}
