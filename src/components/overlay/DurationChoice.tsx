import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { TIMED_PROFILE_MINUTES } from '@/config/ranges';
import { SPACE } from '@/theme';
import { formatDuration } from '@/utils/timeTexts';

const takeFocus = (view: View | null) => view?.focus();

interface DurationChoiceProps {
    profileName: string;
    /** Null cancels. */
    onAnswer: (minutes: number | null) => void;
}

export function DurationChoice({ profileName, onAnswer }: DurationChoiceProps) {
    const question = `Use ${profileName} for`;
    return (
        <View role="group" aria-label={question} aria-live="polite" collapsable={false}>
            <AppText variant="chip" numberOfLines={1} style={styles.question}>
                {question}
            </AppText>
            <View style={styles.answers}>
                {TIMED_PROFILE_MINUTES.map((minutes, index) => (
                    <Chip
                        key={minutes}
                        ref={index === 0 ? takeFocus : undefined}
                        label={formatDuration(minutes)}
                        round
                        onPress={() => onAnswer(minutes)}
                        style={styles.answer}
                    />
                ))}
                <IconButton icon="x" label="Cancel" onPress={() => onAnswer(null)} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    question: { paddingHorizontal: SPACE.sm },
    answers: { flexDirection: 'row', flexWrap: 'wrap' },
    answer: { flexGrow: 1 },
});
