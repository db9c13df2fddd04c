import { computeAgeInJst } from '@hidamari/functions/domain/age.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Avatar, Button, Card, Tag, VerifiedTag } from '../../../components/index.js';
import { useMember } from '../../../context/SessionContext.js';
import { useFormatters } from '../../../hooks/useFormatters.js';
import { useIsLargeText } from '../../../hooks/useIsLargeText.js';
import { spacing } from '../../../theme/index.js';

/** The top of the Me tab. `children` go between the member's name and the two buttons. */
export function OwnProfileCard({ photo, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNameAndAge, formatPrefecture } = useFormatters();
  const { id, nickname, birthDate, prefecture, idStatus, visibility } = useMember();
  const isLargeText = useIsLargeText();
  const buttonStyle = !isLargeText && styles.rowButton;
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar photo={photo} size={84} />
        <View style={styles.texts}>
          <AppText variant="heading">
            {formatNameAndAge({ nickname, age: computeAgeInJst(birthDate, new Date()) })}
          </AppText>
          <AppText color="textMuted">{formatPrefecture(prefecture)}</AppText>
          <View style={styles.tags}>
            {idStatus === 'approved' && <VerifiedTag />}
            {visibility === 'private' && (
              <Tag icon="eye-off" label={t('profile.privacy.visibility.private.title')} />
            )}
          </View>
        </View>
      </View>
      {children}
      <View style={[styles.buttons, !isLargeText && styles.buttonRow]}>
        <Button
          isCompact
          label={t('profile.me.edit')}
          onPress={() => navigation.navigate('ProfileEdit')}
          style={buttonStyle}
        />
        <Button
          isCompact
          variant="secondary"
          label={t('profile.me.preview')}
          onPress={() => navigation.navigate('ProfileDetail', { memberId: id })}
          style={buttonStyle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
  buttons: { gap: 10 },
  buttonRow: { flexDirection: 'row' },
  rowButton: { flex: 1 },
});
