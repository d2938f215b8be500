import ListGroup from '../../components/ui/ListGroup';
import ListRow from '../../components/ui/ListRow';
import RadioMark from '../../components/ui/RadioMark';
import ScreenHeader from '../../components/ui/ScreenHeader';
import ScrollScreen from '../../components/ui/ScrollScreen';
import { usePreferences } from './usePreferences';

/** Lists the options of the preference `name`. A choice applies at once. */
export default function PreferenceScreen({ route }) {
  const { title, options, value, onChange } = usePreferences().find(
    ({ name }) => name === route.params.name,
  );

  return (
    <ScrollScreen header={<ScreenHeader title={title} />}>
      <ListGroup role="radiogroup" aria-label={title}>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            aria-label={option.label}
            title={option.label}
            accessory={<RadioMark isSelected={option.value === value} />}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ListGroup>
    </ScrollScreen>
  );
}
