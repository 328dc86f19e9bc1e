import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceSheet, ListRow } from '../../../../libs/components';
import { useDeviceDispatch, useDeviceSelector } from '../../../../libs/core/deviceStore';
import { useServices } from '../../../../libs/core/services';
import { useLanguage } from '../../../../libs/core/useLanguage';
import { formatList } from '../../../../libs/localization/formats';
import { bestLanguage, LANGUAGE_CODES, LANGUAGES } from '../../../../libs/localization/languages';
import { languageChosen } from '../../../../libs/redux/device/languageSlice';

/** Each language is under its own name, so that anyone can find theirs from any other. */
function LanguageSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useDeviceDispatch();
  const chosen = useDeviceSelector(state => state.language.chosen);
  const ofPhone = bestLanguage(useServices().languages.preferred());
  return (
    <ChoiceSheet
      title={t('language.title')}
      options={[
        { value: null, label: t('language.phone'), description: LANGUAGES[ofPhone].name },
        ...LANGUAGE_CODES.map(value => ({ value, label: LANGUAGES[value].name })),
      ]}
      value={chosen}
      onChoose={language => dispatch(languageChosen(language))}
      onClose={onClose}
    />
  );
}

function useLanguageChoice() {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  return {
    title: t('language.title'),
    name: LANGUAGES[useLanguage()].name,
    open: () => setChoosing(true),
    sheet: choosing && <LanguageSheet onClose={() => setChoosing(false)} />,
  };
}

export function LanguageRow() {
  const { title, name, open, sheet } = useLanguageChoice();
  return (
    <>
      <ListRow icon="translate" hue="blue" title={title} description={name} onPress={open} />
      {sheet}
    </>
  );
}

export function LanguageButton() {
  const { title, name, open, sheet } = useLanguageChoice();
  return (
    <>
      <Button
        compact
        kind="quiet"
        icon="translate"
        label={name}
        accessibilityLabel={formatList([title, name], 'comma')}
        onPress={open}
      />
      {sheet}
    </>
  );
}
