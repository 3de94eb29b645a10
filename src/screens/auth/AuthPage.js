import { Image } from 'expo-image';
import { View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { Text } from '../../components/ui/Text';
import { createStyles, radii, spacing } from '../../theme';

/** The frame of the screens before Home: the mark, a title and one line of explanation. */
export function AuthPage({ title, message, header, children }) {
  const styles = useStyles();
  return (
    <Screen header={header}>
      <ScreenScrollView>
        <View style={[styles.introduction, !header && styles.lowered]}>
          <Image alt="Sheaf" source={require('../../../assets/icon.png')} style={styles.mark} />
          <Text variant="title">{title}</Text>
          <Text color="textSecondary" variant="body">
            {message}
          </Text>
        </View>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createStyles(() => ({
  introduction: {
    gap: spacing.gap,
    paddingBottom: spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
  lowered: { paddingTop: 56 },
  mark: { borderRadius: radii.card, height: 72, marginBottom: spacing.gap, width: 72 },
}));
