import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, Menu } from '../../../../libs/components';
import { useAppDispatch } from '../../../../libs/core/store';
import type { SharedRequest } from '../../../../libs/domain/requests/request';
import {
  deleteRequest,
  reopenRequest,
  withdrawRequest,
} from '../../../../libs/redux/requests/list';

const ENDINGS = { withdraw: withdrawRequest, delete: deleteRequest };

export function OwnRequestMenu({ request, shared }: { request: SharedRequest; shared: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const [ending, setEnding] = useState<keyof typeof ENDINGS | null>(null);
  const { id } = request;
  const answered = request.answer !== null;
  return (
    <>
      <Menu
        title={t('requests.menu.own')}
        items={[
          {
            icon: 'pencil',
            hue: 'blue',
            title: t('requests.menu.edit'),
            onPress: () => navigate('RequestEditor', { id }),
          },
          answered
            ? {
                icon: 'restore',
                title: t('requests.menu.reopen'),
                onPress: () => dispatch(reopenRequest(id)),
              }
            : {
                icon: 'white-balance-sunny',
                title: t('requests.menu.answer'),
                onPress: () => navigate('RequestEditor', { id, answering: true }),
              },
          shared && {
            icon: 'lock',
            hue: 'night',
            title: t('requests.menu.withdraw'),
            onPress: () => setEnding('withdraw'),
          },
          {
            icon: 'trash-can',
            hue: 'coral',
            title: t('requests.menu.delete'),
            onPress: () => setEnding('delete'),
          },
        ]}
      />
      {ending && (
        <ConfirmSheet
          destructive={ending === 'delete'}
          title={t(`requests.${ending}.title`)}
          body={t(`requests.${ending}.body`)}
          confirmLabel={t(`requests.${ending}.confirm`)}
          onConfirm={() => dispatch(ENDINGS[ending](id))}
          onClose={() => setEnding(null)}
        />
      )}
    </>
  );
}
