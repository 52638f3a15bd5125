import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { useLandscape } from '@/hooks/useLandscape';

interface PreviewStageProps {
    /** What the picture shows, for a screen reader. */
    label: string;
    children: ReactNode;
}

export function PreviewStage({ label, children }: PreviewStageProps) {
    const landscape = useLandscape();
    return (
        <Card
            flush
            accessible
            role="img"
            aria-label={`Preview: ${label}`}
            style={[styles.stage, !landscape && styles.wide]}
        >
            {children}
        </Card>
    );
}

const styles = StyleSheet.create({
    stage: { flex: 1, overflow: 'hidden' },
    wide: { flexDirection: 'row' },
});
