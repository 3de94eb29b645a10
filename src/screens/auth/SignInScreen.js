import { Redirect } from 'expo-router';
import { useRef, useState } from 'react';
import SpinnerOverlay from 'react-native-loading-spinner-overlay';

import { requestCode, verifyCode } from '../../api/auth';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { playErrorHaptic } from '../../components/ui/haptics';
import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useAction } from '../../hooks/useAction';
import { useScreenBackPress } from '../../hooks/useBackPress';
import { usePendingLink } from '../../navigation/pendingLink';
import { routes } from '../../navigation/routes';
import { useIsOnline } from '../../stores/connection';
import { signIn, useSession } from '../../stores/session';
import { useColors } from '../../theme';
import { AuthPage } from './AuthPage';
import { CodeForm } from './CodeForm';

const OFFLINE_NOTICE = 'You’re offline. Connect to the internet to sign in.';

export function SignInScreen() {
  const colors = useColors();
  const isOnline = useIsOnline();
  const { token, membership } = useSession();
  const isDocumentPending = usePendingLink(({ href }) => href?.startsWith(routes.address('')));
  const [email, setEmail] = useState('');
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const [error, setError] = useState(null);
  // A code works once, so a retry after a later failure reuses the token that it gave.
  const verifiedTokenRef = useRef(null);

  const [runRequest, isBusy] = useAction(
    (request) => {
      setError(null);
      return request();
    },
    (failure) => {
      playErrorHaptic();
      setError(failure);
    },
  );
  const sendCode = () =>
    runRequest(async () => {
      await requestCode(email.trim());
      verifiedTokenRef.current = null;
      setSentCodeCount(sentCodeCount + 1);
    });
  const submitCode = (code) =>
    runRequest(async () => {
      verifiedTokenRef.current ??= (await verifyCode(email.trim(), code)).token;
      await signIn(verifiedTokenRef.current);
    });

  function changeEmail() {
    setError(null);
    setSentCodeCount(0);
  }
  useScreenBackPress(sentCodeCount > 0, changeEmail);

  if (membership)
    return <Redirect href={usePendingLink.getState().href ?? routes.home()} withAnchor />;
  if (token) return <Redirect href={routes.welcome()} />;

  const isEmailInvalid = error?.code === 'invalid_input';
  const hasRequestError = error && !isEmailInvalid && error.code !== 'offline';
  const errorNotice = (!isOnline || hasRequestError) && (
    <Notice icon="alert-circle-outline" tone={isOnline ? 'error' : 'warning'}>
      {isOnline ? getErrorMessage(error) : OFFLINE_NOTICE}
    </Notice>
  );
  const spinner = (
    <SpinnerOverlay color={colors.onPrimary} overlayColor={colors.backdrop} visible={isBusy} />
  );

  if (sentCodeCount > 0) {
    const message = (
      <>
        We sent {sentCodeCount > 1 ? 'a new' : 'a 6-digit'} code to{' '}
        <Text color="text" isBold>
          {email.trim()}
        </Text>
        . {sentCodeCount > 1 ? 'Only the newest one works.' : 'It works for 10 minutes.'}
      </>
    );
    return (
      <AuthPage message={message} title="Check your email">
        <Card>
          <CodeForm
            errorNotice={errorNotice}
            key={sentCodeCount}
            onChangeEmail={changeEmail}
            onResend={sendCode}
            onSubmit={submitCode}
          />
        </Card>
        {spinner}
      </AuthPage>
    );
  }

  const introduction = isDocumentPending
    ? 'The document opens once you’re in.'
    : 'Your company’s documents, in one place.';
  return (
    <AuthPage
      message={`${introduction} Sign in with a code that we email you.`}
      title="Welcome to Sheaf"
    >
      <Card>
        <TextField
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          error={isEmailInvalid ? 'Enter an email address, like name@company.com.' : null}
          inputMode="email"
          label="Work email"
          onChangeText={setEmail}
          onSubmitEditing={sendCode}
          placeholder="name@company.com"
          returnKeyType="send"
          value={email}
        />
        {errorNotice}
        <Button
          disabled={!isOnline || email.trim() === ''}
          label={hasRequestError ? 'Try again' : 'Email me a code'}
          onPress={sendCode}
        />
      </Card>
      {spinner}
    </AuthPage>
  );
}
