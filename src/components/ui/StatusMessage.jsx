import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';

export default function StatusMessage({ message, ...textProps }) {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <AppText role="alert" variant="secondary" weight="medium" color="danger" {...textProps}>
      {message}
    </AppText>
  );
}
