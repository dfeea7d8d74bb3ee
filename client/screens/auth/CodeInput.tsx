import { StyleSheet, TextInput, View } from 'react-native';

import { Field, useInputBoxStyle } from '@/components/Field';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADII } from '@/constants/theme';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  code: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

/** One transparent input over six boxes, so that paste and autofill work as in any field. */
export function CodeInput({ code, error, onChange }: CodeInputProps) {
  return (
    <Field label="Six-digit code" isLabelHidden error={error}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <DigitBox
              key={index}
              digit={code[index]}
              isFocused={index === code.length}
              hasError={Boolean(error)}
            />
          ))}
        </Row>
        <TextInput
          aria-label="Six-digit code"
          value={code}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

function DigitBox({
  digit,
  ...state
}: {
  digit: string | undefined;
  isFocused: boolean;
  hasError: boolean;
}) {
  return (
    <View style={[useInputBoxStyle(state), styles.box]}>
      <Text variant="heading">{digit}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 0,
    borderRadius: RADII.tile,
  },
  input: { color: 'transparent', outlineStyle: 'solid', outlineWidth: 0 },
});
