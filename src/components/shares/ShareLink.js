import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';

import { adapters } from '../../adapters/registry';
import { useAction } from '../../hooks/useAction';
import { showSnackbar } from '../../stores/snackbar';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { playSuccessHaptic } from '../ui/haptics';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { abbreviateUrl } from './describeShare';

export const sendShareLink = (share) => adapters.shareSheet.shareText(share.url);

export function ShareLink({ share }) {
  const styles = useStyles();
  const [copyLink] = useAction(async () => {
    await setStringAsync(share.url);
    playSuccessHaptic();
    showSnackbar('Link copied');
  });
  return (
    <View style={styles.box}>
      <Text ellipsizeMode="middle" numberOfLines={1} style={styles.url}>
        {abbreviateUrl(share)}
      </Text>
      <IconButton color="accent" icon="content-copy" label="Copy link" onPress={copyLink} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: radii.control,
    borderWidth: 1,
    flexDirection: 'row',
    minHeight: sizes.control,
    paddingLeft: spacing.inset,
    paddingRight: spacing.tight,
  },
  url: { flex: 1 },
}));
