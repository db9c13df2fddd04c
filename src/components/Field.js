import { useContext, useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { ScrollIntoViewContext } from './ScrollIntoViewContext.js';

/**
 * The label, hint and error around an input. `errorCode` is a schema's issue message.
 * Pass react-hook-form's `field.ref` as `ref` to scroll an invalid field into view on submit.
 */
export function Field({ ref, label, hint, errorCode, footer, children, style }) {
  const { t } = useTranslation();
  const viewRef = useRef(null);
  const scrollIntoView = useContext(ScrollIntoViewContext);
  useImperativeHandle(ref, () => ({ focus: () => scrollIntoView?.(viewRef.current) }));

  return (
    <View ref={viewRef} collapsable={false} style={[styles.field, style]}>
      {label && (
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
      )}
      {children}
      {errorCode && (
        <View role="alert" accessible aria-live="polite" style={styles.error}>
          <Icon name="alert-circle" size={17} color="danger" />
          <AppText variant="caption" color="danger" style={styles.errorText}>
            {t([`validation.${errorCode}`, `errors.${errorCode}`, 'errors.invalidInput'])}
          </AppText>
        </View>
      )}
      {!errorCode && Boolean(hint) && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  error: { flexDirection: 'row', gap: 6 },
  errorText: { flex: 1 },
});
