import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/app/Logo';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { IconTile } from '../../components/ui/Tile';
import type { ScreenProps } from '../../navigation/routeParams';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  return (
    <Screen
      footer={
        <>
          <Button
            label="Get started"
            onPress={() => navigation.navigate('OnboardingQuestion', { stepIndex: 0 })}
          />
          <Button
            label="Restore from an export"
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <View style={styles.hero}>
        <Logo size={88} />
        <Text role="heading" variant="display" style={styles.name}>
          Oatmile
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {'Food, water, weight and runs,\nkept on your phone.'}
        </Text>
      </View>
      <ListCard>
        <ListRow
          leading={<IconTile icon="restaurant" foreground="calories" />}
          title="Log food the way you say it"
          subtitle="“2 eggs” or “a bowl of yoghurt”, and it’s all counted"
        />
        <ListRow
          leading={<IconTile icon="trending-down" foreground="weightTrend" />}
          title="See your real progress"
          subtitle="A 7-day average smooths out the scale’s ups and downs"
        />
        <ListRow
          leading={<IconTile icon="lock-closed" foreground="success" />}
          title="Your data stays on this phone"
          subtitle="No account and no cloud backup. To change phones, export it and restore it"
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 16 },
  name: { marginTop: 14 },
});
