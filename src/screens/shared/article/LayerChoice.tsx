import { useTranslation } from 'react-i18next';
import { AppText, Card, Chip, Row } from '../../../../libs/components';
import { useDeviceDispatch, useDeviceSelector } from '../../../../libs/core/deviceStore';
import { LAYERS, layerToggled } from '../../../../libs/redux/device/readingSlice';

const ORIGINAL = /^ *> ?>/m;
const TRANSLITERATION = /^ *> ?\*[^*]/m;
const MEANING = /^ *> ?[^>*\s]/m;

// Arabic words in an Arabic guide come alone.
const hasLayers = (markdown: string) =>
  TRANSLITERATION.test(markdown) || (ORIGINAL.test(markdown) && MEANING.test(markdown));

/** Shows or hides each layer of recited words. A text that has no such layers gets no choice. */
export function LayerChoice({ markdown }: { markdown: string }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const hidden = useDeviceSelector(state => state.reading.hidden);
  return hasLayers(markdown) ? (
    <Card tile>
      <AppText variant="label" tone="muted">
        {t('content.layers.title')}
      </AppText>
      <Row wrap role="group" aria-label={t('content.layers.title')}>
        {LAYERS.map(layer => (
          <Chip
            key={layer}
            role="checkbox"
            label={t(`content.layers.${layer}`)}
            selected={!hidden.includes(layer)}
            onPress={() => dispatch(layerToggled(layer))}
          />
        ))}
      </Row>
    </Card>
  ) : null;
}
