import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, InlineError, PromptCard, Screen } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch } from '../../../../libs/core/store';
import { useOnScreen } from '../../../../libs/core/useOnScreen';
import type { CameraAccess } from '../../../../libs/ports/journal';
import { withSystemSheet } from '../../../../libs/redux/lock/unlocking';
import { useLibraryPhoto } from '../editor/useAttachPhoto';
import { Capture } from './Capture';

export function CameraScreen({ route }: StaticScreenProps<{ draftId: string }>) {
  const { draftId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { camera } = useServices();
  const onScreen = useOnScreen();
  const [access, setAccess] = useState<CameraAccess>();

  const ask = useCallback(() => {
    dispatch(withSystemSheet(camera.requestAccess)).then(setAccess, () => setAccess('unavailable'));
  }, [dispatch, camera]);
  useEffect(ask, [ask]);
  // Coming back from Settings. It only checks: on Android a request itself pauses and resumes the app.
  useEffect(() => {
    if (onScreen && (access === 'blocked' || access === 'denied')) {
      camera.hasAccess().then(allowed => allowed && setAccess('granted'));
    }
  }, [onScreen, access, camera]);

  const close = () => navigation.isFocused() && navigation.goBack();
  const library = useLibraryPhoto(draftId, close);

  if (access === undefined) {
    return <Screen />;
  }
  if (access === 'granted') {
    return <Capture draftId={draftId} onTaken={close} onError={() => setAccess('unavailable')} />;
  }
  return (
    <Screen>
      <PromptCard
        icon="camera-off-outline"
        title={t(`journal.camera.${access}.title`)}
        body={t(`journal.camera.${access}.body`)}
      >
        {access === 'blocked' ? (
          <Button label={t('journal.camera.openSettings')} onPress={camera.openSettings} />
        ) : (
          <Button
            label={t(access === 'denied' ? 'journal.camera.allow' : 'common.tryAgain')}
            onPress={ask}
          />
        )}
        <Button
          kind="secondary"
          label={t('journal.camera.library')}
          busy={library.busy}
          onPress={library.run}
        />
        <InlineError message={library.error} />
      </PromptCard>
    </Screen>
  );
}
