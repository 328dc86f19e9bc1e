import { useTranslation } from 'react-i18next';
import { Banner, Button } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { formatDate } from '../../../libs/localization/formats';
import { resume } from '../../../libs/redux/rest/changes';
import { selectRestChoices } from '../../../libs/redux/rest/selectors';

export function PauseBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pause } = useAppSelector(selectRestChoices);
  if (!pause) {
    return null;
  }
  return (
    <Banner
      icon="pause"
      title={t('rest.pause.paused')}
      body={
        pause.backOn
          ? t('rest.pause.backOn', { date: formatDate(pause.backOn, 'weekdayDayMonth') })
          : t('rest.pause.untilResumed')
      }
    >
      <Button
        compact
        kind="secondary"
        label={t('rest.pause.resume')}
        onPress={() => dispatch(resume())}
      />
    </Banner>
  );
}
