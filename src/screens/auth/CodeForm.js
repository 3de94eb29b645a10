import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { createStyles, spacing } from '../../theme';
import { CODE_LENGTH, CodeInput } from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

function ResendControl({ onResend }) {
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  useEffect(() => {
    const availableAt = Date.now() + RESEND_DELAY_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((availableAt - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  if (remainingSeconds === 0)
    return <Button label="Send a new code" onPress={onResend} variant="text" />;
  return (
    <Text color="textSecondary" variant="caption">
      New code in 0:{String(remainingSeconds).padStart(2, '0')}
    </Text>
  );
}

/** Submits as soon as the last digit is entered. */
export function CodeForm({ errorNotice, onSubmit, onResend, onChangeEmail }) {
  const styles = useStyles();
  const [code, setCode] = useState('');

  function handleChange(newCode) {
    setCode(newCode);
    if (newCode.length === CODE_LENGTH && newCode !== code) onSubmit(newCode);
  }

  return (
    <>
      <CodeInput hasError={Boolean(errorNotice)} onChange={handleChange} value={code} />
      {errorNotice}
      <Button disabled={code.length < CODE_LENGTH} label="Sign in" onPress={() => onSubmit(code)} />
      <View style={styles.links}>
        <Button
          label="Use another email"
          onPress={onChangeEmail}
          style={styles.firstLink}
          variant="text"
        />
        <ResendControl onResend={onResend} />
      </View>
    </>
  );
}

const useStyles = createStyles(() => ({
  links: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -spacing.gap,
    marginTop: -spacing.tight,
  },
  firstLink: { marginLeft: -spacing.gap },
}));
