import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../../../libs/core/store';
import type { Draft } from '../../../../libs/domain/journal/draft';
import type { Reflection } from '../../../../libs/domain/journal/reflection';
import type { LocalDate } from '../../../../libs/domain/localDate';
import { selectReflectionsLeft } from '../../../../libs/redux/journal/selectors';
import { draftFor, editOf } from '../../../../libs/redux/journal/writing';

/** Opens the editor on a draft, an existing reflection or a new one. */
export function useOpenEditor() {
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const hasRoom = useAppSelector(state => selectReflectionsLeft(state) > 0);

  function resume(draft: Draft) {
    navigate('ReflectionEditor', { draftId: draft.id });
    return draft;
  }

  return {
    resume,
    edit: (reflection: Reflection) => resume(dispatch(editOf(reflection))),
    /** At the free limit this opens the Paywall instead, and returns undefined. */
    add(date: LocalDate) {
      if (hasRoom) {
        return resume(dispatch(draftFor(date)));
      }
      navigate('Paywall', { benefit: 'reflections' });
    },
  };
}
