import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import {
  AppText,
  Button,
  ChoiceSheet,
  FormField,
  ListRow,
  RowGroup,
  Sheet,
} from '../../../../libs/components';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import { displayNameSchema } from '../../../../libs/domain/member';
import { selectChoicePending, selectMember } from '../../../../libs/redux/member/selectors';
import { updateMember } from '../../../../libs/redux/member/updateMember';
import { TimeZoneSetting } from '../timeZone/TimeZoneSetting';
import { useTraditionOptions } from '../useTraditionOptions';

const renameSchema = v.object({ displayName: displayNameSchema });

function NameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { displayName } = useAppSelector(selectMember);
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(renameSchema),
    defaultValues: { displayName },
  });
  const save = handleSubmit(choices => {
    dispatch(updateMember(choices));
    onClose();
  });
  return (
    <Sheet title={t('settings.name')} onClose={onClose}>
      <FormField
        control={control}
        name="displayName"
        label={t('account.displayName')}
        hint={t('settings.nameHint')}
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => save()}
      />
      <Button label={t('common.save')} onPress={save} />
    </Sheet>
  );
}

export function ProfileGroup() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const member = useAppSelector(selectMember);
  const namePending = useAppSelector(state => selectChoicePending(state, 'displayName'));
  const traditionPending = useAppSelector(state => selectChoicePending(state, 'tradition'));
  const traditions = useTraditionOptions();
  const [sheet, setSheet] = useState<'name' | 'tradition' | null>(null);
  const close = () => setSheet(null);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="account"
          hue="teal"
          title={t('settings.name')}
          description={member.displayName}
          pending={namePending}
          onPress={() => setSheet('name')}
        />
        <ListRow
          icon="hands-pray"
          hue="violet"
          title={t('account.tradition')}
          description={traditions.find(({ value }) => value === member.tradition)?.label}
          pending={traditionPending}
          onPress={() => setSheet('tradition')}
        />
        <TimeZoneSetting />
      </RowGroup>
      {sheet === 'name' && <NameSheet onClose={close} />}
      {sheet === 'tradition' && (
        <ChoiceSheet
          title={t('account.tradition')}
          options={traditions}
          value={member.tradition}
          onChoose={tradition => dispatch(updateMember({ tradition }))}
          onClose={close}
        >
          <AppText tone="muted">{t('account.traditionHint')}</AppText>
        </ChoiceSheet>
      )}
    </>
  );
}
