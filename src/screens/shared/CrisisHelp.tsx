import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { AppText, Button, Column } from '../../../libs/components';
import { useAnnouncement } from '../../../libs/core/useAnnouncement';

const HELPLINES = 'https://findahelpline.com';

/** A report may wait hours to be read, so whoever sees danger is shown quicker help. */
export function CrisisHelp() {
  const { t } = useTranslation();
  const advice = t('community.report.help.body');
  useAnnouncement(advice);
  return (
    <Column gap="sm">
      <AppText>{advice}</AppText>
      <Button
        kind="secondary"
        icon="lifebuoy"
        label={t('community.report.help.action')}
        // The advice names the address, for a phone with no browser.
        onPress={() => Linking.openURL(HELPLINES).catch(() => {})}
      />
    </Column>
  );
}
