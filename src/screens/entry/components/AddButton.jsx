import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/ui/Button';
import { parseProtein } from '../../../domain/entry';
import { useDestination } from '../useDestination';

export default function AddButton({ onPress }) {
  const { t } = useTranslation();
  const { meal } = useDestination();
  const protein = useWatch({ name: 'protein' });
  const grams = parseProtein(protein);

  if (grams === null) {
    // With an empty field the button stays enabled, so that a press explains what is missing.
    return <Button label={t(`entry.addTo.${meal}`)} disabled={protein !== ''} onPress={onPress} />;
  }
  return <Button label={t(`entry.addGramsTo.${meal}`, { grams })} onPress={onPress} />;
}
