import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../data/app-data';
import type { Speech } from '../../device/device';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, RADIUS } from '../../ui/theme';
import { showToast } from '../../ui/toast';

export function ExerciseSteps({ steps }: { steps: readonly string[] }): ReactNode {
  const styles = useStyles();
  const { speech } = useDevice();
  const { language, formatMessage } = useLocale();
  const [spokenIndex, setSpokenIndex] = useState<number>();
  const readingRef = useRef<AbortController>(undefined);

  const stopReading = useCallback(() => {
    readingRef.current?.abort();
    setSpokenIndex(undefined);
  }, []);
  useFocusEffect(useCallback(() => stopReading, [stopReading]));

  async function readSteps({ speakText }: Speech): Promise<void> {
    readingRef.current = new AbortController();
    const { signal } = readingRef.current;
    for (const [index, step] of steps.entries()) {
      setSpokenIndex(index);
      const result = await speakText(step, language, signal);
      if (signal.aborted) return;
      if (result === 'no_voice') showToast(formatMessage('speech.noVoice'));
      if (result !== 'done') break;
    }
    setSpokenIndex(undefined);
  }

  return (
    <>
      <View role="list">
        {steps.map((step, index) => (
          <View
            key={index}
            role="listitem"
            aria-current={index === spokenIndex ? 'step' : undefined}
            style={[styles.step, index === spokenIndex && styles.spokenStep]}
          >
            <View style={[styles.number, index === spokenIndex && styles.spokenNumber]}>
              <Text variant="label" color={index === spokenIndex ? 'onStrong' : 'card'}>
                {index + 1}
              </Text>
            </View>
            <Text style={layout.fill}>{step}</Text>
          </View>
        ))}
      </View>
      {speech && spokenIndex === undefined && (
        <Button
          variant="secondary"
          icon="voice"
          label={formatMessage('exercise.readAloud')}
          onPress={() => void readSteps(speech)}
        />
      )}
      {spokenIndex !== undefined && (
        <Button variant="secondary" icon="stop" label={formatMessage('exercise.stopReading')} onPress={stopReading} />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 12,
    padding: 8,
    marginHorizontal: -8,
    borderRadius: RADIUS.control,
  },
  spokenStep: { backgroundColor: colors.accentFill },
  number: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: colors.text,
  },
  spokenNumber: { backgroundColor: colors.accent },
}));
