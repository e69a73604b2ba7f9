import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { Checkbox } from '../../components/Checkbox';
import { TextField } from '../../components/TextField';
import { useFormatters } from '../../hooks/useFormatters';
import { isAnswered } from '../../lib/formValues';
import { space } from '../../theme';

export function Attestation({ control, isReadOnly }) {
  const { t } = useTranslation();
  const { formatFieldError } = useFormatters();
  const attested = useController({ control, name: 'attested', rules: { validate: { required: Boolean } } });
  const signerName = useController({ control, name: 'signerName', rules: { validate: { required: isAnswered } } });
  const nameError = signerName.fieldState.error;

  return (
    <Card style={styles.card}>
      <Checkbox
        {...attested.field}
        label={t('tasks.attestation')}
        error={attested.fieldState.error && t('tasks.attestationRequired')}
        isReadOnly={isReadOnly}
      />
      <TextField
        {...signerName.field}
        label={t(isReadOnly ? 'tasks.signedBy' : 'tasks.signerName')}
        isRequired={!isReadOnly}
        error={nameError && formatFieldError({ code: nameError.type })}
        isReadOnly={isReadOnly}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: space.md },
});
