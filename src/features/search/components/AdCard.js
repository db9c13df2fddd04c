import { openURL } from 'expo-linking';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, RemoteImage, Tag, Touchable } from '../../../components/index.js';
import { useErrorToast } from '../../../hooks/useErrorToast.js';
import { spacing } from '../../../theme/index.js';
import { useResultCardStyles } from './resultCardStyles.js';

/** The server sends only ads whose `targetUrl` is https. */
export const AdCard = memo(function AdCard({ ad }) {
  const { t, i18n } = useTranslation();
  const cardStyles = useResultCardStyles();
  const showErrorToast = useErrorToast();
  const title = ad.title[i18n.language];
  return (
    <Touchable
      role="link"
      label={t('search.ad.accessibilityLabel', { title })}
      onPress={() => openURL(ad.targetUrl).catch(showErrorToast)}
      style={cardStyles.card}
    >
      <RemoteImage image={ad.image} style={styles.image} />
      <Tag tone="surface" label={t('search.ad.label')} style={cardStyles.photoTag} />
      <View style={cardStyles.body}>
        <View>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="caption" color="textMuted">
            {ad.advertiser}
          </AppText>
        </View>
        <AppText>{ad.body[i18n.language]}</AppText>
        <View style={styles.link}>
          <AppText variant="bodyStrong" color="accent">
            {t('search.ad.action')}
          </AppText>
          <Icon name="open-outline" size={17} color="accent" />
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1.5 },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
