import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { radius, space } from '../../../../libs/common/metrics';
import { BLACK } from '../../../../libs/common/palette';
import { themedStyles, useTheme } from '../../../../libs/common/theme';
import {
  Column,
  IconButton,
  InlineError,
  Row,
  Screen,
  Touchable,
  usePagePadding,
} from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useOnScreen } from '../../../../libs/core/useOnScreen';
import { refused } from '../../../../libs/ports/errors';
import type { Shutter, ViewfinderProps } from '../../../../libs/ports/journal';
import { useAttachPhoto } from '../editor/useAttachPhoto';

interface Props {
  draftId: string;
  onTaken(): void;
  onError(): void;
}

export function Capture({ draftId, onTaken, onError }: Props) {
  const { t } = useTranslation();
  const { Viewfinder } = useServices();
  const { colors } = useTheme();
  const styles = useStyles();
  const padding = usePagePadding();
  const onScreen = useOnScreen();
  const shutter = useRef<Shutter>(null);
  const [facing, setFacing] = useState<ViewfinderProps['facing']>('back');
  const [ready, setReady] = useState(false);
  const capture = () => shutter.current?.capture() ?? Promise.reject(refused('canceled'));
  const take = useAttachPhoto(draftId, capture, onTaken);
  const busy = take.busy || !ready;
  function flip() {
    setReady(false);
    setFacing(facing === 'back' ? 'front' : 'back');
  }
  return (
    <Screen fixed>
      <Column fill gap="lg" style={padding}>
        <Column fill style={styles.stage}>
          <View accessible role="img" aria-label={t('journal.camera.preview')} style={styles.view}>
            <Viewfinder
              key={facing}
              ref={shutter}
              facing={facing}
              active={onScreen}
              onReadyChange={setReady}
              onError={onError}
            />
          </View>
        </Column>
        <InlineError message={take.error} />
        <Row>
          <Column fill />
          <Touchable
            label={t('journal.camera.shutter')}
            disabled={busy}
            aria-busy={busy}
            onPress={() => take.run()}
            style={styles.shutter}
          >
            <View style={styles.disc}>
              {busy && <ActivityIndicator aria-hidden color={colors.onAccent} />}
            </View>
          </Touchable>
          <Column fill centered>
            <IconButton
              tinted
              icon="camera-flip-outline"
              label={t('journal.camera.flip')}
              disabled={take.busy}
              onPress={flip}
            />
          </Column>
        </Row>
      </Column>
    </Screen>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stage: { justifyContent: 'center' },
  view: {
    width: '100%',
    maxHeight: '100%',
    aspectRatio: 3 / 4,
    alignSelf: 'center',
    borderRadius: radius.hero,
    backgroundColor: BLACK,
    overflow: 'hidden',
  },
  shutter: {
    padding: space.xs,
    borderWidth: 3,
    borderRadius: radius.round,
    borderColor: colors.accent,
  },
  disc: {
    width: 60,
    height: 60,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
