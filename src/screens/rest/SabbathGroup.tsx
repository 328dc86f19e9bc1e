import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup, SwitchRow } from '../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../libs/core/store';
import { restOnSabbath, selectSabbathCalendar } from '../../../libs/redux/rest/changes';
import { selectRestChoices } from '../../../libs/redux/rest/selectors';

export function SabbathGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sabbath } = useAppSelector(selectRestChoices);
  const current = useAppSelector(selectSabbathCalendar);
  return (
    <RowGroup footnote={t('rest.sabbath.hint')}>
      <SwitchRow
        icon="candle"
        hue="night"
        title={t('rest.sabbath.title')}
        description={t(`rest.sabbath.${sabbath ?? current}`)}
        value={sabbath !== null}
        onChange={on => dispatch(restOnSabbath(on))}
      />
      {sabbath !== null && sabbath !== current && (
        <ListRow
          tone="accent"
          title={t(`rest.sabbath.switchTo.${current}`)}
          onPress={() => dispatch(restOnSabbath(true))}
        />
      )}
    </RowGroup>
  );
}
