import type { ComponentProps, Ref } from 'react';
import { StyleSheet, type TextInput as NativeTextInput, View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { radii } from '../../theme/metrics';
import { getMaxFontScale } from '../../theme/typography';
import { useColors, useColorSchemeName } from '../../theme/useColors';
import { AppText } from '../text/AppText';
import type { IconName } from '../text/Icon';
import { IconText } from '../text/IconText';

interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  'label' | 'error' | 'mode' | 'right' | 'ref'
> {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
  trailingAction?: { icon: IconName; accessibilityLabel: string; onPress: () => void };
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, error, hint, trailingAction, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <AppText variant="secondaryStrong" aria-hidden>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        keyboardAppearance={useColorSchemeName()}
        maxFontSizeMultiplier={getMaxFontScale('body')}
        aria-label={label}
        accessibilityHint={error ?? hint}
        error={Boolean(error)}
        outlineColor={colors.outline}
        outlineStyle={styles.outline}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[styles.input, { backgroundColor: colors.surface }]}
        right={
          trailingAction && (
            <TextInput.Icon {...trailingAction} size={22} hitSlop={8} forceTextInputFocus={false} />
          )
        }
        {...inputProps}
      />
      {error ? (
        <View accessible role="alert" aria-live="polite">
          <IconText icon="alert-circle" tone="error" text={error} />
        </View>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" color="onSurfaceVariant">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  outline: { borderRadius: radii.control },
  input: { fontSize: 16 },
});
