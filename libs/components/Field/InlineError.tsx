import { useAnnouncement } from '../../core/useAnnouncement';
import { AppText } from '../AppText/AppText';

export function InlineError({ message }: { message: string | null | undefined }) {
  useAnnouncement(message);
  return message ? (
    <AppText role="alert" variant="caption" tone="error">
      {message}
    </AppText>
  ) : null;
}
