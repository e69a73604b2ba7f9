import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useAction } from '../../hooks/useAction';
import { useDrafts } from '../../hooks/useFileStore';
import { useSavePrayerLocation } from '../../hooks/usePrayerSettings';
import { formatCoordinate, parsePosition } from '../../lib/position';
import { SaveFailure } from './SaveFailure';

const DRAFT_NAME = 'prayer-position';
// Both have digits on their first page, and letters for the hemisphere.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' });

export function PositionScreen({ navigation }) {
  const { t } = useTranslation();
  const drafts = useDrafts();
  const saveLocation = useSavePrayerLocation();
  const [texts, setTexts] = useState(() => drafts.get(DRAFT_NAME) ?? { latitude: '', longitude: '' });
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const [draftError, setDraftError] = useState(null);
  const latitudeRef = useRef(null);
  const longitudeRef = useRef(null);
  const position = parsePosition(texts);

  const submission = useAction(async () => {
    const { latitude, longitude } = position;
    if (latitude.error || longitude.error) {
      setAreErrorsShown(true);
      (latitude.error ? latitudeRef : longitudeRef).current.focus();
      return false;
    }
    await saveLocation({
      source: 'manual',
      latitude: latitude.degrees,
      longitude: longitude.degrees,
      timestampMs: Date.now(),
    });
    await drafts.remove(DRAFT_NAME);
    navigation.goBack();
  });

  function updateText(axis, text) {
    const newTexts = { ...texts, [axis]: text };
    const isBlank = Object.values(newTexts).every((value) => !value.trim());
    setTexts(newTexts);
    (isBlank ? drafts.remove(DRAFT_NAME) : drafts.set(DRAFT_NAME, newTexts)).catch(setDraftError);
  }

  function getFieldProps(axis) {
    const { degrees, error } = position[axis];
    const reading = !error && t('voyage.position.readAs', { value: formatCoordinate(degrees, axis) });
    return {
      label: t(`voyage.position.${axis}`),
      value: texts[axis],
      onChange: (text) => updateText(axis, text),
      error: areErrorsShown && error ? t(`voyage.position.errors.${error}`) : undefined,
      hint: reading ? { text: reading, tone: 'success', icon: 'checkmark-circle-outline' } : undefined,
      variant: 'mono',
      keyboardType: KEYBOARD_TYPE,
      autoCapitalize: 'characters',
      autoComplete: 'off',
      autoCorrect: false,
    };
  }

  return (
    <Screen
      hasBanner={false}
      footer={<Button label={t('voyage.position.save')} isPending={submission.isPending} onPress={submission.run} />}
    >
      <Text color="secondary">{t('voyage.position.explanation')}</Text>
      <TextField
        {...getFieldProps('latitude')}
        ref={latitudeRef}
        autoFocus
        placeholder="06 06.5 S"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => longitudeRef.current.focus()}
      />
      <TextField
        {...getFieldProps('longitude')}
        ref={longitudeRef}
        placeholder="106 53.2 E"
        returnKeyType="done"
        onSubmitEditing={submission.run}
      />
      <SaveFailure error={submission.error ?? draftError} />
    </Screen>
  );
}
