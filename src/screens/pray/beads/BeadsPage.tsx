import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, IconButton } from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { MAX_ANY_COUNT } from '../../../../libs/domain/pray/strands';
import { strandsFor } from '../../../../libs/domain/pray/ways';
import {
  clearCount,
  selectAnyCount,
  selectCount,
  undoBead,
} from '../../../../libs/redux/pray/beads';
import { selectOwnTradition, selectStrand } from '../../../../libs/redux/pray/choices';
import { sittingChanged } from '../../../../libs/redux/pray/praySlice';
import { NumberSheet } from '../NumberSheet';
import { Toolbar } from '../Toolbar';
import { BeadPad } from './BeadPad';

export function BeadsPage() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [sheet, setSheet] = useState<'anyCount' | 'startOver'>();
  const tradition = useAppSelector(selectOwnTradition);
  const strand = useAppSelector(selectStrand);
  const anyCount = useAppSelector(selectAnyCount);
  // Neither changes from bead to bead, so a tap does not render the toolbar.
  const atStart = useAppSelector(state => selectCount(state) === 0);
  const countToClear = useAppSelector(state => (sheet === 'startOver' ? selectCount(state) : 0));
  const closeSheet = () => setSheet(undefined);
  return (
    <>
      <Toolbar
        title={t('pray.beads.choose')}
        options={strandsFor(tradition).map(value => ({
          value,
          label: t(`pray.strands.${value}.name`),
          description: t(`pray.strands.${value}.description`),
        }))}
        value={strand}
        onChoose={chosen => dispatch(sittingChanged({ strand: chosen }))}
      >
        {strand === 'anyCount' && (
          <IconButton
            tinted
            icon="pencil-outline"
            label={t('pray.beads.anyCountTitle')}
            onPress={() => setSheet('anyCount')}
          />
        )}
        <IconButton
          tinted
          icon="restart"
          label={t('pray.startOver')}
          disabled={atStart}
          onPress={() => setSheet('startOver')}
        />
        <IconButton
          tinted
          repeats
          icon="numeric-negative-1"
          label={t('pray.beads.undo')}
          disabled={atStart}
          onPress={() => dispatch(undoBead)}
        />
      </Toolbar>
      <BeadPad />
      {sheet === 'anyCount' && (
        <NumberSheet
          onClose={closeSheet}
          title={t('pray.beads.anyCountTitle')}
          label={t('pray.beads.anyCountField')}
          value={anyCount}
          max={MAX_ANY_COUNT}
          onSave={beads => dispatch(sittingChanged({ anyCount: beads }))}
        />
      )}
      {sheet === 'startOver' && (
        <ConfirmSheet
          onClose={closeSheet}
          title={t('pray.beads.startOverTitle')}
          body={t('pray.beads.startOverBody', { count: countToClear })}
          confirmLabel={t('pray.beads.clear')}
          onConfirm={() => dispatch(clearCount)}
        />
      )}
    </>
  );
}
