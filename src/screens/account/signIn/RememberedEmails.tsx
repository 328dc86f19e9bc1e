import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, Column, IconButton, ListRow, Row, RowGroup } from '../../../../libs/components';
import { useDeviceDispatch, useDeviceSelector } from '../../../../libs/core/deviceStore';
import { emailForgotten } from '../../../../libs/redux/device/emailsSlice';

export function RememberedEmails() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDeviceDispatch();
  const emails = useDeviceSelector(state => state.emails.remembered);
  if (emails.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {emails.map(email => (
        <Row key={email} gap="xs">
          <Column fill>
            <ListRow
              leading={<Avatar name={email} />}
              title={email}
              accessibilityLabel={t('account.signInAs', { email })}
              trailing={false}
              onPress={() => navigation.navigate('SignIn', { email })}
            />
          </Column>
          <IconButton
            icon="close"
            tone="muted"
            label={t('account.forget', { email })}
            onPress={() => dispatch(emailForgotten(email))}
          />
        </Row>
      ))}
    </RowGroup>
  );
}
