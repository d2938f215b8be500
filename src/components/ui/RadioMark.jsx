import Icon from './Icon';

export default function RadioMark({ isSelected, tone = 'primary' }) {
  if (isSelected) {
    return <Icon name="checkmark-circle" size={26} color={`${tone}Bar`} />;
  }
  return <Icon name="ellipse-outline" size={26} color="neutralBar" />;
}
