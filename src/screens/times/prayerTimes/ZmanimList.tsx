import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../../libs/common/metrics';
import { AppText, Column, Row, RowGroup } from '../../../../libs/components';
import { useAppSelector } from '../../../../libs/core/store';
import { useFormatTime } from '../../../../libs/core/useFormatTime';
import { minuteAfter, minuteBefore } from '../../../../libs/domain/schedule/moment';
import type { Place } from '../../../../libs/domain/times/place';
import { candleMinutesAt, zmanimOn } from '../../../../libs/domain/zmanim';
import { selectDateAtPlace } from '../../../../libs/redux/times/schedule';

// A beginning is rounded up and a deadline down, so that no time shown is on the wrong side.
const ROWS = [
  ['dawn', minuteBefore],
  ['misheyakir', minuteAfter],
  ['sunrise', minuteAfter],
  ['latestShema', minuteBefore],
  ['latestShacharit', minuteBefore],
  ['midday', minuteBefore],
  ['earliestMincha', minuteAfter],
  ['plagHamincha', minuteAfter],
  ['sunset', minuteBefore],
  ['nightfall', minuteAfter],
] as const;

export function ZmanimList({ place }: { place: Place }) {
  const { t } = useTranslation();
  const formatTime = useFormatTime();
  const zmanim = zmanimOn(useAppSelector(selectDateAtPlace), place);
  return (
    <RowGroup
      title={t('traditions.zmanim.title')}
      footnote={t('traditions.notes.judaism', { minutes: candleMinutesAt(place) })}
    >
      {ROWS.map(([name, round]) => {
        const at = zmanim[name];
        return (
          <Row key={name} accessible style={styles.row}>
            <Column fill>
              <AppText>{t(`traditions.zmanim.${name}`)}</AppText>
            </Column>
            <AppText variant="row" tone={at === null ? 'muted' : 'text'}>
              {at === null ? t('traditions.zmanim.none') : formatTime(round(at), place.timeZone)}
            </AppText>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md },
});
