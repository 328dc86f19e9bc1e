import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { IconButton, PageTitle, Row } from '../../../../libs/components';
import { useServices } from '../../../../libs/core/services';
import { useAppDispatch, useSession } from '../../../../libs/core/store';
import { onboardingSchema, type OnboardingAnswers } from '../../../../libs/domain/member';
import { completeOnboarding } from '../../../../libs/redux/account/onboarding';
import { StepDots } from './StepDots';
import { LocationStep, NameStep, TraditionStep } from './steps';

const STEPS = [
  { title: 'account.onboarding.nameTitle', Step: NameStep },
  { title: 'account.onboarding.traditionTitle', Step: TraditionStep },
  { title: 'account.onboarding.placeTitle', Step: LocationStep },
] as const;

export function OnboardingScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useSession();
  const { clock } = useServices();
  const [index, setIndex] = useState(0);
  const { control, handleSubmit } = useForm<OnboardingAnswers>({
    resolver: standardSchemaResolver(onboardingSchema),
    defaultValues: { displayName: '', tradition: null, timeZone: clock.timeZone() },
  });
  const advance = handleSubmit(() => setIndex(index + 1));
  const finish = (usesLocation: boolean) =>
    handleSubmit(answers => dispatch(completeOnboarding(answers, usesLocation)))();
  useEffect(() => {
    if (Platform.OS === 'android' && index > 0) {
      return BackHandler.addEventListener('hardwareBackPress', () => {
        setIndex(index - 1);
        return true;
      }).remove;
    }
  }, [index]);
  const { title, Step } = STEPS[index] ?? STEPS[0];
  const header = (
    <>
      <Row>
        {index === 0 ? (
          <IconButton
            icon="close"
            tone="text"
            label={t('account.signOut')}
            onPress={session.signOut}
          />
        ) : (
          <IconButton
            icon="arrow-left"
            tone="text"
            label={t('common.back')}
            onPress={() => setIndex(index - 1)}
          />
        )}
        <StepDots current={index} steps={STEPS.length} />
      </Row>
      <PageTitle title={t(title)} />
    </>
  );
  return <Step header={header} control={control} onDone={() => advance()} onFinish={finish} />;
}
