import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Role, UserResponse} from '../../api/generated';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {addEmailLineBreak} from '../../features/text/lineBreaks';
import {useAppNavigation} from '../../navigation/routes';
import {RADII, SPACING} from '../../theme/tokens';
import {createThemedStyles} from '../../theme/useTheme';

const ROLE_LABELS: Record<Role, string> = {
  visitor: 'Visitor',
  owner: 'Venue owner',
  moderator: 'Moderator',
};

export function AccountCard({user}: {user: UserResponse | null}): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View aria-hidden style={styles.avatar}>
          {user ? (
            <AppText variant="cardTitle" color="onFill" allowFontScaling={false}>
              {[...user.email][0]?.toUpperCase()}
            </AppText>
          ) : (
            <Icon name="account-outline" size={28} color="onFill" />
          )}
        </View>
        <View style={styles.text}>
          <AppText variant="rowTitle">
            {user ? addEmailLineBreak(user.email) : 'Make Portico yours'}
          </AppText>
          <AppText variant="secondary" color="neutral">
            {user
              ? ROLE_LABELS[user.role]
              : 'Save your favourite venues, and hear about their new events.'}
          </AppText>
        </View>
      </View>
      {user === null && <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />}
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {gap: SPACING.lg, padding: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.lg},
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.accentFill,
  },
  text: {flex: 1, gap: SPACING.xxs},
}));
