import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {CoverArt} from '../../components/CoverArt';
import {Icon} from '../../components/Icon';
import {IconTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScrollBody} from '../../components/ScrollBody';
import {SeparatorLabel} from '../../components/SeparatorLabel';
import {StackHeader} from '../../components/StackHeader';
import {openExternalUrl, openPrivacyPolicy} from '../../features/links/externalLinks';
import {useAppDispatch} from '../../store/hooks';
import {SPACING} from '../../theme/tokens';
import {DATA_CREDITS} from './dataCredits';
import {PRIVACY_NOTES} from './privacyNotes';

export function AboutScreen(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen>
      <StackHeader title="About Portico" />
      <ScrollBody>
        <Card>
          <CoverArt isWide id="portico" subject="general" height={132} />
          <View style={styles.introduction}>
            <AppText variant="section">Near, open and worth the trip</AppText>
            <AppText color="neutral">
              Portico lists the UK’s museums and galleries. A verified page is kept up to date by
              the venue itself; the others come from open data.
            </AppText>
          </View>
        </Card>
        <SeparatorLabel label="Your data" />
        <ListGroup>
          {PRIVACY_NOTES.map(({icon, title, text}) => (
            <ListRow
              key={title}
              title={title}
              subtitle={text}
              leading={<IconTile icon={icon} style={styles.noteIcon} />}
            />
          ))}
          <ListRow
            role="link"
            icon="shield-lock-outline"
            title="Privacy policy"
            trailing={<Icon name="open-in-new" color="neutral" />}
            onPress={() => dispatch(openPrivacyPolicy())}
          />
        </ListGroup>
        <SeparatorLabel label="Data credits" />
        <ListGroup>
          {DATA_CREDITS.map(({name, credit, url}) => (
            <ListRow
              key={name}
              role="link"
              title={name}
              subtitle={credit}
              trailing={<Icon name="open-in-new" color="neutral" />}
              onPress={() => dispatch(openExternalUrl(url))}
            />
          ))}
        </ListGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: SPACING.xs, padding: SPACING.lg},
  noteIcon: {alignSelf: 'flex-start', marginTop: SPACING.xxs},
});
