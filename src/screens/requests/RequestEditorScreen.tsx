import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, ConfirmSheet, FormField, Screen } from '../../../libs/components';
import { useServices } from '../../../libs/core/services';
import { useAppDispatch, useAppSelector, useSession } from '../../../libs/core/store';
import {
  editsBetween,
  requestFormSchema,
  type RequestForm,
} from '../../../libs/domain/requests/form';
import { blankRequest } from '../../../libs/domain/requests/request';
import { MAX_REQUEST_CHARACTERS } from '../../../libs/domain/requests/words';
import { characterCount } from '../../../libs/domain/text';
import { selectOwnerBlocked } from '../../../libs/redux/groups/selectors';
import { editRequest, selectListFull, selectPrayerList } from '../../../libs/redux/requests/list';
import { LockGate } from '../shared/lock/LockGate';
import { ListFullBanner } from './ListFullBanner';
import { ShareWith } from './ShareWith';

interface FieldProps {
  control: Control<RequestForm>;
  name: 'text' | 'note';
  autoFocus: boolean;
}

function WordsField({ control, name, autoFocus }: FieldProps) {
  const { t } = useTranslation();
  const count = characterCount(useWatch({ control, name }).trim());
  return (
    <FormField
      multiline
      control={control}
      name={name}
      autoFocus={autoFocus}
      label={t(`requests.editor.${name}`)}
      hint={t('requests.editor.counter', { count, max: MAX_REQUEST_CHARACTERS })}
      style={styles.field}
    />
  );
}

type Props = StaticScreenProps<{
  /** Left out for a new request. */
  id?: string;
  /** The group that a new request starts out shared with. */
  groupId?: string;
  answering?: boolean;
}>;

/** The form's state lives outside the lock, so that typed words outlast its closing. */
export function RequestEditorScreen({ route }: Props) {
  const { id, groupId, answering = false } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { newId } = useServices();
  const { uid } = useSession().account;
  const list = useAppSelector(state => selectPrayerList(state, uid));
  const [before] = useState(
    () => list.find(request => request.id === id) ?? blankRequest(id ?? newId(), uid, 0),
  );
  const [hasNoRoom] = useState(useAppSelector(state => selectListFull(state, uid)) && !id);
  const ownerBlocked = useAppSelector(state => !!groupId && selectOwnerBlocked(state, groupId));
  const answered = answering || before.answer !== null;
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(requestFormSchema),
    defaultValues: {
      text: before.text,
      note: before.answer ?? '',
      groupIds: groupId && !ownerBlocked ? [groupId] : before.groupIds,
    },
  });

  const saved = useRef(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(formState.isDirty, ({ data: { action } }) =>
    saved.current ? navigation.dispatch(action) : setLeaving(action),
  );

  const save = handleSubmit(({ text, note, groupIds }) => {
    if (!saved.current) {
      saved.current = true;
      const answer = answered ? note : null;
      dispatch(editRequest(before.id, editsBetween(before, { text, answer, groupIds })));
      navigation.goBack();
    }
  });

  return (
    <>
      <LockGate>
        <Screen>
          {hasNoRoom ? (
            <ListFullBanner />
          ) : (
            <>
              <Card>
                <WordsField control={control} name="text" autoFocus={!id} />
                {answered && <WordsField control={control} name="note" autoFocus={answering} />}
              </Card>
              {!before.takenDown && (
                <ShareWith control={control} removedFrom={before.removedFrom} />
              )}
              <Button
                label={t(answering ? 'requests.menu.answer' : 'common.save')}
                onPress={save}
              />
            </>
          )}
        </Screen>
      </LockGate>
      {leaving && (
        <ConfirmSheet
          destructive
          title={t('requests.editor.discardTitle')}
          body={t('requests.editor.discardBody')}
          confirmLabel={t('requests.editor.discard')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 120 } });
