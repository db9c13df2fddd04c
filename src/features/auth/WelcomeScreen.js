import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, Logo, Screen, Tag } from '../../components/index.js';
import { useIsCompactWidth } from '../../hooks/useIsCompactWidth.js';
import { sizes, spacing, useTheme } from '../../theme/index.js';
import { HelpButton } from '../settings/components/HelpButton.js';
import { WelcomeArt } from './components/WelcomeArt.js';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A smaller title and tags without icons fit above the buttons without scrolling.
  const isCompact = useIsCompactWidth();
  return (
    <Screen
      isFullBleed
      contentStyle={[styles.content, { paddingTop: insets.top + spacing.md }]}
      footer={
        <>
          <Button label={t('auth.signUp')} onPress={() => navigation.navigate('Eligibility')} />
          <Button
            variant="text"
            label={t('auth.signIn.title')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd, colors.background]}
        style={styles.gradient}
      />
      <View style={styles.brand}>
        <Logo size={36} />
        <AppText variant="heading" style={styles.appName}>
          {t('common.appName')}
        </AppText>
        <HelpButton variant="plain" style={styles.help} />
      </View>
      <WelcomeArt />
      <View style={styles.pitch}>
        <AppText variant="title" role="heading" isCentered style={isCompact && styles.compactTitle}>
          {t('auth.welcome.title')}
        </AppText>
        <AppText color="textMuted" isCentered style={styles.eligibility}>
          {t('auth.welcome.eligibility')}
        </AppText>
        <View style={styles.tags}>
          <Tag icon={!isCompact && 'shield-checkmark'} label={t('auth.welcome.idChecked')} />
          <Tag icon={!isCompact && 'heart'} label={t('auth.welcome.freeForWomen')} />
          <Tag label={t('auth.welcome.adultsOnly')} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', paddingBottom: spacing.md },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '72%' },
  help: { position: 'absolute', right: 0 },
  brand: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  appName: { fontSize: 24, lineHeight: 32 },
  pitch: { gap: spacing.md },
  compactTitle: { fontSize: 24, lineHeight: 31 },
  eligibility: { alignSelf: 'center', maxWidth: 320 },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 6,
    marginHorizontal: -spacing.lg,
  },
});
